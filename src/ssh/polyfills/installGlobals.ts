import { install } from 'react-native-quick-crypto';
import { addNodeBufferMembers } from './bufferMethods';

// Defines the globals `Buffer` and `crypto` (with `randomUUID`), and `process.nextTick`.
install();
addNodeBufferMembers();
