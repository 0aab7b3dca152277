import { AGENT_DESCRIPTORS } from '@porthole/protocol';

const { name, signInCommand } = AGENT_DESCRIPTORS.claude;

/** Adds the remedy to the `text` of a failure in the SDK's error `category`. */
export function formatProviderError(category: string, text: string): string {
  switch (category) {
    case 'authentication_failed':
      return `${name} is signed out, or its sign-in was refused. Sign in on the computer with “${signInCommand}”. On a Mac, also run “porthole start” at the desk, so that it can read the keychain.`;
    case 'rate_limit':
      return `${text}\nWait for the limit to reset, or choose another model with /model.`;
    case 'overloaded':
    case 'server_error':
      return `${text}\nSend your message again in a moment.`;
    case 'model_not_found':
      return `${text}\nChoose another model with /model.`;
    default:
      return text;
  }
}
