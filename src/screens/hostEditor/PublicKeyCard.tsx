import { Card } from '../../components/Card';
import { CopyableText } from '../../components/code/CopyableText';
import { Row } from '../../components/Row';

/** The leading line break protects an `authorized_keys` file whose last line has none. */
function formatAuthorizeCommand(publicKey: string): string {
  return [
    'mkdir -p -m 700 ~/.ssh',
    `printf '\\n%s\\n' '${publicKey} porthole' >> ~/.ssh/authorized_keys`,
    'chmod 600 ~/.ssh/authorized_keys',
  ].join(' && ');
}

interface PublicKeyCardProps {
  publicKey: string;
  /** False for a generated key, which reaches the keychain when the host is saved. */
  isStored: boolean;
  onReplace(): void;
}

export function PublicKeyCard({ publicKey, isStored, onReplace }: PublicKeyCardProps) {
  return (
    <Card>
      <Row
        icon="key-outline"
        label={isStored ? 'Saved key' : 'New Ed25519 key'}
        description="The private half never leaves this device."
      />
      <CopyableText title="Public key" text={publicKey} copyLabel="Copy public key" />
      <CopyableText
        title="To allow it, run this on the computer"
        text={formatAuthorizeCommand(publicKey)}
        copyLabel="Copy command"
      />
      <Row
        icon="swap-horizontal-outline"
        label="Use another key"
        hasChevron={false}
        onPress={onReplace}
      />
    </Card>
  );
}
