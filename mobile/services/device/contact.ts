import { Linking } from 'react-native';

export function call(phone: string): Promise<void> {
  return Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
