import type { powder as en } from '../en/powder';

export const powder: typeof en = {
  title: 'パウダーマップ',
  resorts: { 'niseko-united': 'ニセコ', rusutsu: 'ルスツ', kiroro: 'キロロ' },
  resortPicker: 'スキー場',
  trial: '試験版',
  unit: 'cm',
  depth: '{{snowCm}} cm',
  windowPicker: '期間',
  window: '{{hours}}時間',
  legend: '色は0〜5、5〜15、15〜30、30センチ以上を表します',
  disclaimer: 'すでに降った雪の推定です。予報や雪崩の危険度ではありません。',
  disclaimerWithTime: '{{disclaimer}}{{time}}更新',
  loading: '降雪量を読み込み中…',
  missing: {
    title_one: '{{count}}時間分の観測なし',
    title_other: '{{count}}時間分の観測なし',
    message: '実際はもっと多いかもしれません',
  },
  credits: '気象庁 · 地理院',
  map: '{{resort}}の過去{{hours}}時間の雪',
  spot: { deepest: '最大', tapped: 'この地点', outside: '推定の範囲外' },
  saved: { offline: '接続できません', failed: '更新できません', message: '{{time}} のマップを表示中' },
  stale: { title: '観測が遅れています', message: '{{time}} 以降の雪は含みません' },
  noEstimate: {
    title: '推定できません',
    message: '過去{{hours}}時間の観測が足りません。積雪計は冬の間だけ稼働します。',
  },
  failedTitle: '読み込めません',
  offlineMessage: '電波のある場所で一度開くと、端末に保存されます。',
  card: {
    deepest: '{{resort}}・24時間最大',
    deepestUntil: '{{resort}}・{{time}} までの24時間',
    noEstimate: '{{resort}}周辺の観測が不足',
    offline: '電波が戻ると表示します',
    failed: '読み込めません。タップで再試行',
    tagline: '雪がたまった場所',
  },
  about: {
    title: 'マップについて',
    method: {
      title: '推定のしかた',
      message:
        'ふもとの積雪計の1時間ごとの降雪量を標高で補正し、スキー場の発表と照らし合わせたうえで、風下の斜面に多く配分しています。',
    },
    tap: { title: '地点ごとの値', message: 'マップをタップすると、その地点の推定値を表示します。' },
    safety: {
      title: 'あくまで推定です',
      message:
        '山での実測値による検証はしていません。深い吹きだまりは雪崩のおそれがあります。現地の雪崩情報、ゲート、ロープに従ってください。',
    },
    trial: { title: '試験版のスキー場', message: 'ルスツとキロロは試験版のため、大まかな目安としてご覧ください。' },
    sources: {
      title: 'データについて',
      message:
        '出典：気象庁ホームページ（降雪・風）、国土地理院（標高タイル）。これらをもとにYamabikoが加工して作成したもので、両機関の発表ではありません。リフトとコース：©\u00a0OpenStreetMap contributors',
    },
  },
};
