import { connect } from 'net';
import { Duplex } from 'stream';
import { startSshServer } from '../../dev/sandbox/sshServer';
import { createConnectOptions } from '../../dev/ssh/sshTestDriver';
import { createSshClient, type SshSocket } from './ssh2Client';

/** Opens a socket that delivers each received byte as its own chunk. */
function openFragmentingSocket(address: string, port: number): SshSocket {
  const socket = connect({ host: address, port });
  const stream = new Duplex({
    read: () => {},
    write: (chunk, _encoding, callback) => socket.write(chunk, callback),
  });
  socket.on('data', chunk => chunk.forEach(byte => stream.push(Buffer.of(byte))));
  socket.on('error', error => stream.destroy(error));
  stream.on('close', () => socket.destroy());
  return Object.assign(stream, { connecting: false });
}

test("signs in when the server's bytes arrive one at a time", async () => {
  const { address, port, stop } = await startSshServer({
    authenticate: context => context.accept(),
  });
  const client = createSshClient(openFragmentingSocket);

  const login = client.connect(createConnectOptions({ address, port })).finally(stop);

  await expect(login.then(connection => connection.close())).resolves.toBeUndefined();
});
