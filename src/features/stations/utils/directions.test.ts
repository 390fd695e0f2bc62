import { Linking } from 'react-native';
import { openDirections } from './directions';

const destination = { name: 'A&B, 1층', lat: 37.5, lng: 127.25 };

test('directions open in Naver Map when it is installed', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(true);

  await openDirections(destination);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'nmap://route/walk?dlat=37.5&dlng=127.25&dname=A%26B%2C%201%EC%B8%B5&appname=com.jaeda.app',
  );
});

test('directions open in Kakao Map without Naver Map', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false);

  await openDirections(destination);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://map.kakao.com/link/to/A%26B%201%EC%B8%B5,37.5,127.25',
  );
});
