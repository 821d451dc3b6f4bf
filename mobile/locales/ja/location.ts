import type { location as en } from '../en/location';

export const location: typeof en = {
  map: {
    title: 'マップ',
    label: 'グループの地図',
    attribution: '© OpenStreetMap contributors',
    zoomIn: '拡大',
    zoomOut: '縮小',
    recenter: '現在地を表示',
    fitAll: '全員を表示',
    collapse: 'メンバー一覧を閉じる',
    memberCount_one: 'ほかに{{count}}人が参加中',
    memberCount_other: 'ほかに{{count}}人が参加中',
  },
  pinAge: { now: '今', seconds: '{{value}}秒前', minutes: '{{value}}分前', hours: '{{value}}時間前' },
  age: { now: 'たった今', seconds: '{{value}}秒前', minutes: '{{value}}分前', hours: '{{value}}時間前' },
  member: {
    talking: '発話中',
    noLocation: '位置情報なし',
    reconnecting: '再接続中',
    outOfContact: '通信なし',
    nearLift: '{{name}}付近',
    approximate: '誤差 約{{distance}}',
    nearby: 'すぐ近く',
  },
  compass: { n: '北', ne: '北東', e: '東', se: '南東', s: '南', sw: '南西', w: '西', nw: '北西' },
  direction: { n: '北', ne: '北東', e: '東', se: '南東', s: '南', sw: '南西', w: '西', nw: '北西' },
  alone: { title: 'まだあなただけです', message: '参加した仲間がここに並びます' },
  hint: {
    reconnecting: { title: '再接続中…', message: '最後の位置を表示中' },
    notShared: { title: '位置情報がオフ', message: '仲間の地図に表示されません' },
    switchedOff: { title: '位置情報をオンに', message: '仲間の地図に表示されません' },
    searching: { title: '現在地を確認中…', message: '屋外でお試しください' },
    approximate: {
      title: '位置が不正確です',
      message: '正確な位置情報をオンに',
    },
    allow: '位置を共有する',
  },
  always: {
    title: '画面オフでも位置を共有',
    subtitle: '通話中に「常に許可」の位置情報を使います',
    sheetTitle: '画面オフでも共有',
    explanation:
      '通話中は、ポケットの中でも位置を共有し、ルートを記録します。電池の消費が増えます。\n\n次の画面で「常に許可」を選んでください。',
    continue: '続ける',
    refused: '「常に許可」になっていません。端末の設定から変更できます。',
  },
  deleteData: {
    title: 'データを削除',
    sheetTitle: 'データの削除',
    explanation: 'ルート、最後の位置、顔写真をサーバーから完全に削除します。プランと動画は残ります。',
    leavesCall: '参加中の通話からは退出します。',
    confirm: '削除する',
    done: 'データを削除しました',
    offline: '電波のある場所でお試しください。',
    failed: 'データを削除できませんでした。もう一度お試しください。',
  },
  notification: {
    call: { title: '位置情報を共有中', body: '通話中のメンバーに現在地が表示されます。' },
    resort: { title: 'リフト待ち時間に位置情報を使用中', body: 'スキー場内でのみ、個人と結び付けずに送信します。' },
  },
};
