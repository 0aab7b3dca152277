const HTTPS_LINK_PATTERN = /https:\/\/\S*[^\s.,;:)]/;

/** Returns the first HTTPS link in a login banner, such as the sign-in link of Tailscale SSH. */
export function findBannerLink(bannerText: string): string | undefined {
  return HTTPS_LINK_PATTERN.exec(bannerText)?.[0];
}
