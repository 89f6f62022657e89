import {Linking} from 'react-native';

export const links = {
  /** Rejects when no app opens `url`. It skips canOpenURL, which is false for undeclared schemes. */
  openUrl: url => Linking.openURL(url),
};
