import type { start as en } from '../en/start';

export const start: typeof en = {
  onboarding: {
    progress: 'ステップ {{stepNumber}}/{{stepCount}}',
    title: '滑りながら、話そう',
    message: 'マイクを使うのは通話中と撮影中だけ。アカウント登録はいりません。',
    allow: 'マイクを許可',
  },
  home: {
    openCall: '通話を開く',
    roomClosed: 'このルームは終了しました。新しく作ってください。',
    rejoin: '{{code}}に戻る',
  },
  name: {
    question: 'お名前は？',
    editTitle: '名前を変更',
    label: '名前',
    placeholder: 'ニックネーム',
    hint: '同じルームの人にだけ表示されます。',
    empty: '仲間にわかる名前を入力してください',
    tooLong: '{{maxLength}}文字以内で入力してください',
    forbiddenCharacter: '使えない文字が含まれています。入力し直してください',
  },
  code: { label: 'ルームコード', incomplete: '{{length}}文字すべて入力してください' },
  create: {
    title: 'ルームを作る',
    submit: '次へ',
    inProgress: 'ルームを作成中…',
    createdTitle: 'あなたのルーム',
    instruction: 'QRかコードで参加できます。',
    guestJoined: '{{name}}さんが参加しました',
    goToCall: '通話へ',
  },
  invite: {
    share: '招待を送る',
    qrLabel: '招待のQRコード',
    message: 'Yamabikoで話そう。ルームコード: {{code}}\n{{link}}',
  },
  join: {
    title: 'ルームに参加',
    method: '参加方法',
    type: 'コード入力',
    scan: 'QRを読む',
    submit: '参加する',
    leavesCall: '参加すると今の通話から退出します',
  },
  scan: {
    instruction: '仲間のQRコードにカメラを向けてください。',
    foreignCode: 'Yamabikoの招待ではありません',
    foreignCodeHint: '仲間のルーム画面にあるQRコードを読み取ってください。',
    deniedTitle: 'カメラがオフです',
    deniedMessage: '設定でカメラを許可するか、コードを入力して参加してください。',
  },
  callEnded: '通話が終了しました',
  errors: {
    room_not_found: { message: 'ルームが見つかりません', hint: 'ルームを作った人にコードを確認してください。' },
    room_full: {
      message: 'ルームは満員です',
      hint: 'ホストに空きを作ってもらうか、誰かが退出するのを待ってください。',
      upgradeHint: 'ホストが{{planMemberCount}}人用プランを購入すると、すぐに参加できます。購入はホストだけでOKです。',
    },
    removed_from_room: {
      message: 'ルームから外されました',
      hint: '新しいルームを作るか、別のルームに参加できます。',
    },
    invalid_display_name: { message: 'この名前は使えません', hint: '短く、ふつうの文字で入力してください。' },
    rate_limited: { message: '試行回数が多すぎます', hint: '少し待ってから、もう一度お試しください。' },
    replaced: {
      message: '別の場所からこのルームに参加しました',
      hint: 'ここで話すには、ホームから再参加してください。',
    },
    unreachable: { message: '接続できません', hint: '電波の届く場所で、もう一度お試しください。' },
  },
};
