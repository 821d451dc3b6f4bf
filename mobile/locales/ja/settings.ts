import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  title: '設定',
  sections: { location: '位置情報', calls: '通話', more: 'その他' },
  profile: {
    addName: '名前を登録',
    subtitle: '仲間に表示される名前',
    appliesToNextCall: '新しい名前は次の通話から表示されます。',
    discardTitle: '変更を破棄しますか？',
    discardMessage: 'まだ保存されていません。',
    discard: '破棄',
    keepEditing: '編集を続ける',
  },
  language: { title: '言語', system: '端末の設定に合わせる', en: 'English', ja: '日本語' },
  privacy: {
    title: 'プライバシー',
    headline: '残すデータは最小限',
    introduction:
      'サーバーはこの端末をランダムな番号でのみ識別します。最寄りのスキー場の判定は端末内で行い、パウダーマップに位置情報は使いません。',
    seenBy: '見える人',
    deleted: '削除',
    data: {
      voice: {
        title: '音声',
        note: 'サーバー経由、またはダイレクトモードでは端末間で直接届きます。仲間の動画に入ることがあり、撮影時には音でお知らせします。',
        seenBy: '同じルームの人',
        deleted: 'サーバーには保存しません',
      },
      name: {
        title: '名前',
        note: '参加するルームに送信されます。',
        seenBy: '同じルームの人',
        deleted: '退出時、またはルームが空いて12時間後',
      },
      position: {
        title: '現在地',
        note: '位置情報を許可した場合、通話中に共有されます。',
        seenBy: '同じルームの人',
        deleted: '退出時、またはルームが空いて12時間後',
      },
      route: {
        title: 'ルート',
        note: '通話中に地図に残る軌跡です。',
        seenBy: '自分だけ',
        deleted: '7日後、または自分で削除したとき',
      },
      waitPing: {
        title: 'リフト待ち時間用の位置',
        note: 'オンにした場合のみ、スキー場の中でだけ送信します。付くのは毎日変わる番号だけで個人とは結びつきませんが、1日分の位置は軌跡としてつながります。',
        seenBy: 'なし（待ち時間のみ表示）',
        deleted: '2時間後',
      },
      video: {
        title: '動画',
        note: '端末に保存され、アップロードされません。ミュート中も自分の声は動画に入ります。',
        seenBy: '自分と、共有した相手',
        deleted: '自分で削除したとき',
      },
      directKey: {
        title: 'ダイレクトモードの鍵',
        note: 'ペアリング済みの端末を見分けるための公開鍵です。どのルームでも同じで、ダイレクトモードがオフでも送信されます。',
        seenBy: '同じルームの人の端末',
        deleted: '名前と同時。ペアリング相手の端末には解除まで残ります',
      },
      photo: {
        title: '顔写真',
        note: 'ガイドのルームで、その会社への提供に同意した場合のみ。',
        seenBy: 'そのルームのガイド',
        deleted: '退出時か取り消し時。最長24時間',
      },
      purchase: {
        title: 'プラン',
        note: '支払いはアプリストアが処理します。購入番号と期限を保存します。',
        seenBy: '自分がホストのルームの人（プランの種類のみ）',
        deleted: 'プラン終了の30日後',
      },
    },
  },
  about: {
    title: 'アプリ情報',
    meaning: '山にこだまする声',
    version: 'バージョン {{version}}',
    dataSources: 'データの出典',
    disclaimer:
      'Yamabikoはスキー場の公式アプリではありません。情報は公開情報をもとにしており、遅れや誤りがある場合があります。現地の標識とパトロールの指示に従ってください。',
    sources: {
      openStreetMap: { name: '© OpenStreetMap contributors', use: 'コースとリフト（Open Database License）' },
      jma: { name: '気象庁', use: 'アメダスの観測値を加工して作成。気象庁の予報ではありません' },
      gsi: { name: '国土地理院', use: '標高タイルを加工して作成' },
    },
    software: 'ソフトウェア',
    licenses: { name: 'オープンソースライセンス', use: 'FFmpeg（GNU LGPL）などを使用' },
    sdks: {
      googleMaps: { name: 'Google マップ', use: '通話中の地図。Google の規約が適用されます' },
      googlePlayServices: {
        name: 'Google Play 開発者サービス',
        use: '近距離通信、位置情報、QRコードの読み取り。Google の規約が適用されます',
      },
    },
  },
  licenses: {
    title: 'ライセンス',
    introduction: 'ライセンスは英語の原文で表示します。',
    groups: { components: 'ライブラリとフォント', packages: 'パッケージ' },
    textTitle: 'ライセンス',
    source: 'ソースコード',
  },
};
