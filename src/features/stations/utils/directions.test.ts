import { openDirections } from './directions';

const destination = { name: 'A&B, 1층', lat: 37.5, lng: 127.25 };

test('directions open in Naver Map when it is installed', async () => {
  const openUrl = jest.fn();

  await openDirections({ canOpenUrl: async () => true, openUrl }, destination);

  expect(openUrl).toHaveBeenCalledWith(
    'nmap://route/walk?dlat=37.5&dlng=127.25&dname=A%26B%2C%201%EC%B8%B5&appname=com.jaeda.app',
  );
});

test('directions open in Kakao Map without Naver Map', async () => {
  const openUrl = jest.fn();

  await openDirections({ canOpenUrl: async () => false, openUrl }, destination);

  expect(openUrl).toHaveBeenCalledWith(
    'https://map.kakao.com/link/to/A%26B%201%EC%B8%B5,37.5,127.25',
  );
});
