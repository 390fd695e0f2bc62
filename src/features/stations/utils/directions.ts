import type { Links } from '../../../platform/links';
import type { Coordinates } from '../../../platform/location';

const APP_ID = 'com.jaeda.app';

interface Destination extends Coordinates {
  name: string;
}

/**
 * Opens Naver Map when it is installed, else Kakao Map's web link; Google Maps has no directions
 * in Korea. The links hold only the destination, never the member's position.
 */
export async function openDirections(links: Links, { name, lat, lng }: Destination): Promise<void> {
  const naverUrl = `nmap://route/walk?dlat=${lat}&dlng=${lng}&dname=${encodeURIComponent(name)}&appname=${APP_ID}`;
  // Commas separate the fields of Kakao's path segment.
  const kakaoName = encodeURIComponent(name.replace(/[,/]\s*/g, ' '));
  const kakaoUrl = `https://map.kakao.com/link/to/${kakaoName},${lat},${lng}`;
  await links.openUrl((await links.canOpenUrl(naverUrl)) ? naverUrl : kakaoUrl);
}
