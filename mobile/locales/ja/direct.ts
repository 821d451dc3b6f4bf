import type { direct as en } from '../en/direct';

export const direct: typeof en = {
  title: 'ダイレクトモード',
  switchLabel: 'ダイレクトモードを使う',
  shortOffStatus: '圏外でも話せます',
  status: {
    off: '圏外でも3人まで話せます',
    unsupported: 'この端末では使えません',
    tooManyMembers: '4人以上のためオフです',
    permission: 'タップして許可',
    radio: 'Wi-FiとBluetoothをオンに',
    alone: '仲間の参加を待っています',
    nobodyCompatible: '対応する相手がいません',
    searching: '仲間を探しています…',
    unpaired: '{{name}}さんとペアリング',
    awaitingPeer: '{{name}}さんの確認待ち',
    partlyLinked: '{{name}}さんと接続中',
    linked: '全員と接続中',
  },
  turnedOff: 'ダイレクトモードは3人までのため、オフになりました。',
  sheet: {
    explanation:
      '近くのスマホ同士が直接つながり、圏外でも通話を続けられます。全員がオンにしてください。離れると自動でネットワークに戻ります。',
    requirement: 'Wi-FiとBluetoothが必要',
    members: 'メンバー',
    forget: 'ペアリングをすべて解除',
    forgotten: 'ペアリングを解除しました',
  },
  problem: {
    permission: { title: '許可が必要です', message: '「付近のデバイス」と「位置情報」を許可してください。' },
    radio: { title: '端末を探せません', message: 'Wi-FiとBluetoothをオンにし、付近のデバイスを許可してください。' },
    localNetwork: '見つからないときは、近づいたうえで、設定でYamabikoのローカルネットワークを許可してください。',
  },
  member: {
    paired: 'ペアリング済み',
    notPaired: '未ペアリング',
    unsupported: '相手の端末は非対応',
    otherPlatform: 'iPhoneとAndroid間は非対応',
    peerOff: 'まだオンにしていません',
    unpaired: '相手も同じ番号ですか？',
    awaitingPeer: '相手の確認を待っています',
    pair: 'ペアリング',
    pairWith: '{{name}}さんとペアリング',
  },
  link: { networkOnly: 'ネットのみ', peerOff: 'オフ', searching: '検索中', awaitingPeer: '待機中', linked: '接続中' },
  resume: {
    title: 'ダイレクトモードで再開',
    subtitle: '{{code}}・圏外でも通話',
    failed: 'ルームを再開できませんでした。もう一度お試しください。',
  },
};
