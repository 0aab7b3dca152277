// Metro resolves Node's `crypto` module to this file.
import QuickCrypto from 'react-native-quick-crypto';
import { convertCipherNames, convertHashNames } from './algorithmNames';

module.exports = {
  ...QuickCrypto,
  getCiphers: () => convertCipherNames(QuickCrypto.getCiphers()),
  getHashes: () => convertHashNames(QuickCrypto.getHashes()),
};
