import type { common as en } from '../en/common';

export const common: typeof en = {
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  loading: '読み込み中',
  notNow: 'あとで',
  openSettings: '設定を開く',
  retry: 'もう一度試す',
  save: '保存',
  you: '自分',
  error: { title: 'エラーが発生しました', message: '少し待ってから、もう一度お試しください。' },
  offline: { title: '接続できません', message: '電波の届く場所でお試しください。' },
  ok: 'OK',
  tabs: { Home: 'ホーム', Resorts: 'スキー場', Settings: '設定' },
  crash: {
    title: '画面を表示できません',
    message: '設定や動画はそのまま残っています。',
    messageInCall: '通話は続いています。',
    action: 'ホームに戻る',
  },
  startupError: { title: '起動できませんでした', message: 'アプリを終了して、もう一度開いてください。' },
};
