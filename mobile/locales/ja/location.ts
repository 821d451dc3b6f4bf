import type { location as en } from '../en/location';

export const location: typeof en = {
  map: { attribution: '© OpenStreetMap contributors', zoomIn: '拡大', zoomOut: '縮小' },
  notification: {
    call: { title: '位置情報を共有中', body: '通話中のメンバーに現在地が表示されます。' },
    resort: { title: 'リフト待ち時間に位置情報を使用中', body: 'スキー場内でのみ、個人と結び付けずに送信します。' },
  },
};
