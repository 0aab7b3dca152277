export interface Device {
  label: string;
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
  cornerRadius: number;
}

export const DEVICES = {
  small: {
    label: 'Small phone',
    width: 320,
    height: 568,
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
    cornerRadius: 12,
  },
  phone: {
    label: 'Phone',
    width: 393,
    height: 852,
    insets: { top: 54, right: 0, bottom: 34, left: 0 },
    cornerRadius: 48,
  },
  portraitTablet: {
    label: 'Tablet, portrait',
    width: 820,
    height: 1180,
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
    cornerRadius: 22,
  },
  tablet: {
    label: 'Tablet, landscape',
    width: 1180,
    height: 820,
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
    cornerRadius: 22,
  },
} satisfies Record<string, Device>;

export type DeviceName = keyof typeof DEVICES;

export function findDevice(windowWidth: number): Device {
  return Object.values(DEVICES).find(({ width }) => width === windowWidth) ?? DEVICES.phone;
}
