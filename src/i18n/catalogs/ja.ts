import type { Catalog } from "../catalog";

/** Japanese, model-written, in the polite register. */
export const ja: Catalog = {
  common: {
    appName: "Slimreel",
    back: "戻る",
    cancel: "キャンセル",
    close: "閉じる",
    dismiss: "メッセージを閉じる",
    goPro: "Proにする",
    notNow: "今はしない",
    openSettings: "設定を開く",
    pro: "Pro",
    requiresPro: "Proが必要です",
    retry: "再試行",
    separator: "\u00a0· ",
  },

  configure: {
    title: "圧縮設定",
    apply: "適用",
    saveAsPreset: "プリセットに保存",
    presets: "プリセット",
    done: "完了",
    original: "元のまま",
    lockedControl: "%{name}、Proが必要です",
    kbps: "%{value} kbps",
    codec: {
      label: "コーデック",
      hint: "H.264はどこでも再生できます。H.265はファイルがより小さくなります。",
      unavailable:
        "この端末ではH.265の動画を作成できないため、H.264を使用します。",
    },
    resolution: {
      label: "解像度",
      modes: { original: "元のまま", auto: "自動縮小", custom: "カスタム" },
      hints: {
        original: "動画の幅と高さは変わりません。",
        auto: "1280×720に収まるまで、半分ずつ縮小します。",
        custom: "切り抜かずに、このサイズに収めます。",
      },
      times: "×",
      needsPro: "%{frameSize}を超えるにはProが必要です",
      largest: "最大サイズは%{frameSize}です。",
      result: "出力：%{frameSizes}",
    },
    advanced: { label: "詳細設定", summary: "ビットレート、音声など" },
    size: {
      label: "ファイルサイズ",
      modes: {
        automatic: "自動",
        bitrate: "ビットレート",
        targetSize: "目標サイズ",
      },
      quality: "画質",
      qualityLevels: { low: "低", standard: "標準", high: "高" },
      videoBitrate: "映像ビットレート：約%{bitrate} kbps",
      videoBitrateRange: "映像ビットレート：約%{min}〜%{max} kbps",
      allowDownscale: "必要に応じて解像度を下げる",
      allowDownscaleHint: "目標サイズが小さくてもきれいに仕上がります。",
      twoPass: "2パスエンコード",
      twoPassHint:
        "結果を確認し、サイズがずれていれば再圧縮します。時間が2倍かかる場合があります。",
    },
    frameRate: {
      label: "フレームレート",
      hint: "これより低い動画は元のままです。",
    },
    audio: {
      label: "音声",
      remove: "音声を削除",
      bitrate: "音声ビットレート",
      sampleRate: "サンプルレート",
      kilohertz: "%{value} kHz",
    },
    privacy: {
      label: "プライバシー",
      keepLocation: "位置情報を残す",
      keepLocationHint: "動画を受け取った人は撮影場所を確認できます。",
    },
    trim: {
      label: "トリミング",
      hint: "動画全体を残すには、両方とも空欄にしてください。",
    },
    rotation: { label: "回転", degrees: "%{value}°" },
    color: {
      label: "色調整",
      reset: "リセット",
      resetLabel: "色調整をリセット",
      brightness: "明るさ",
      contrast: "コントラスト",
      saturation: "彩度",
    },
    preview: { label: "プレビュー", description: "回転と色調整のプレビュー" },
    fieldNames: {
      width: "幅",
      height: "高さ",
      bitrateKbps: "ビットレート（kbps）",
      targetSizeMB: "目標サイズ（MB）",
      trimStart: "トリミングの開始位置（秒）",
      trimEnd: "トリミングの終了位置（秒）",
    },
    fieldUnits: {
      width: "幅",
      height: "高さ",
      bitrateKbps: "kbps",
      targetSizeMB: "MB／本",
      trimStart: "秒から",
      trimEnd: "秒まで",
    },
    fieldIssues: {
      empty: "数値を入力してください。",
      notNumber: "文字や記号を含めず、数字のみ入力してください。",
      notInteger: "整数を入力してください。",
      belowMinimum: "%{min}以上を入力してください。",
      aboveMaximum: "%{max}以下を入力してください。",
      notAfterStart: "終了位置は開始位置より後にしてください。",
    },
    readAs: "%{value}として扱います",
    problems: {
      targetTooSmall: "目標サイズが小さすぎます",
      targetTooSmallMessage: {
        other: "次の動画には%{minimum} MB以上が必要です：%{names}",
      },
      useMinimum: "%{minimum} MBにする",
      outsideTrim: "トリミング範囲外",
      outsideTrimMessage: {
        other:
          "次の動画はトリミングの開始位置より前に終わるため、圧縮できません：%{names}",
      },
      alreadySmall: {
        other:
          "この設定では、%{count}本の動画があまり小さくならない可能性があります。",
      },
    },
    list: { separator: "、", withMore: { other: "%{items}、ほか%{count}件" } },
    footer: {
      empty: "動画を追加すると、圧縮後のサイズが表示されます。",
      source: { other: "%{count}本の動画 · %{size}" },
      estimate: "圧縮後 約%{size}",
      limit: "最大%{size}",
      invalidField: "入力を確認してください：%{name}",
      targetTooSmall: { other: "%{count}本の動画で目標サイズが小さすぎます" },
      outsideTrim: { other: "%{count}本の動画がトリミング範囲外です" },
    },
    discard: {
      title: "変更を破棄しますか？",
      message: "変更はまだ適用されていません。",
      confirm: "破棄",
      dismiss: "編集を続ける",
    },
    running: {
      title: "圧縮中です",
      message: "この一括圧縮が終わると、設定を変更できます。",
    },
  },

  detail: {
    title: "動画",
    original: "元の動画",
    output: "圧縮後",
    planned: "予測",
    play: "再生",
    pause: "一時停止",
    position: "再生位置",
    time: "%{position} / %{duration}",
    timeSpoken: "%{duration}中%{position}",
    fullscreen: {
      original: "元の動画を全画面で表示",
      output: "圧縮後の動画を全画面で表示",
    },
    loadFailed: "この動画を読み込めません",
    reloadHint: {
      original: "元の動画を再読み込みします",
      output: "圧縮後の動画を再読み込みします",
    },
    loading: {
      title: "動画を読み込み中…",
      message: "まもなく詳細が表示されます。",
    },
    placeholder: {
      notCompressed: {
        title: "未圧縮",
        message: "圧縮後の動画はここで再生できます。",
      },
      inQueue: {
        title: "準備中",
        message: "圧縮後の動画はここで再生できます。",
      },
      saved: {
        title: "「写真」に保存済み",
        message: "空き容量を増やすため、アプリ内のコピーは削除されました。",
      },
      lost: {
        title: "この端末にありません",
        message: "再圧縮すると、もう一度作成できます。",
      },
    },
    ratio: "圧縮比",
    approximate: "約%{value}",
    result: {
      saving: "節約した容量",
      noSaving: "節約なし（元の動画を推奨）",
      noSavingMessage: "圧縮後の動画は、元の動画より小さくなりませんでした。",
    },
    estimate: {
      saving: "節約の見込み",
      noSaving: "節約は見込めません",
      noSavingMessage:
        "「圧縮設定」で、より小さくなるプリセットをお試しください。",
    },
    metadata: {
      dateKept: "撮影日を保持",
      dateLost: "撮影日は保持されず",
      locationKept: "位置情報を保持",
      locationRemoved: "位置情報を削除",
      hdrKept: "HDRを保持",
      hdrConverted: "HDRを標準の色に変換",
    },
    previousOutputKept: "以下は前回の圧縮結果です。",
    waiting: "順番待ちです",
    secondPass: "2パス目",
    compress: "圧縮",
    compressAgain: "再圧縮",
    share: "共有",
    save: "「写真」に保存",
    saving: "保存中…",
    saved: "「写真」に保存済み",
    saveFailed: "保存できませんでした",
    removedTitle: "この動画はリストにありません",
    removedMessage: "元の動画はそのまま残っています。",
  },

  errors: {
    video: {
      unreadable_file: {
        title: "読み込めないファイル",
        hint: "ファイルが破損しているか、動画ではありません。リストから削除するか、別のコピーを追加してください。",
      },
      unsupported_format: {
        title: "非対応の形式",
        hint: "この端末ではこの動画を変換できません。H.264か、より低い解像度をお試しください。",
      },
      not_enough_storage: {
        title: "空き容量が不足",
        hint: "この端末の空き容量を増やしてから、再試行してください。",
      },
      outside_trim_range: {
        title: "トリミング範囲外",
        hint: "この動画はトリミングの開始位置より前に終わります。「圧縮設定」で開始位置を早めてから、再試行してください。",
      },
      target_too_small: {
        title: "目標サイズが小さすぎます",
        hint: "このサイズに収めるには動画が長すぎます。「圧縮設定」で目標サイズを大きくしてから、再試行してください。",
      },
      target_size_exceeded: {
        title: "目標サイズに収まりませんでした",
        hint: "「圧縮設定」で目標サイズを大きくするか解像度を下げてから、再試行してください。",
      },
      interrupted: {
        title: "中断されました",
        hint: "この動画の圧縮が終わる前にSlimreelが終了しました。再試行してください。",
      },
      source_missing: {
        title: "動画が見つかりません",
        hint: "Slimreel内のコピーが端末によって削除されました。動画をもう一度追加してください。",
      },
      encoder_stalled: {
        title: "圧縮が停止しました",
        hint: "動画やカメラを使用しているほかのアプリを閉じてから、再試行してください。",
      },
      invalid_output: {
        title: "圧縮結果が破損しています",
        hint: "圧縮後の動画に問題が見つかりました。再試行するか、別の設定をお試しください。",
      },
      encoder_failed: {
        title: "圧縮に失敗しました",
        hint: "再試行してください。再び失敗する場合は、H.264か、より低い解像度をお試しください。",
      },
    },
    picker: {
      access_denied:
        "選んだ動画を追加するには、写真へのアクセスが必要です。「設定」で許可できます。",
      not_enough_storage:
        "空き容量が不足しているため、動画を追加できません。空き容量を増やして再試行してください。",
      download_failed:
        "動画をダウンロードできませんでした。接続を確認して再試行してください。",
      picker_failed: "動画を追加できませんでした。再試行してください。",
    },
    save: {
      access_denied:
        "「写真」に動画を追加するには、許可が必要です。「設定」で許可できます。",
      not_enough_storage:
        "空き容量が不足しているため、この動画を保存できません。空き容量を増やして再試行してください。",
      output_missing:
        "圧縮後の動画がこの端末にありません。保存するには再圧縮してください。",
      save_failed:
        "この動画を「写真」に保存できませんでした。再試行してください。",
    },
    accessDeniedTitle: "「写真」へのアクセスを許可",
    unexpected: {
      title: "問題が発生しました",
      message: "リストと元の動画に影響はありません。",
      action: "再試行",
    },
  },

  home: {
    openStats: "統計",
    openSettings: "設定",
    actions: {
      add: "追加",
      configure: "圧縮設定",
      compress: "圧縮",
      compressAgain: "再圧縮",
      resume: "再開",
      results: "結果",
      cancelAll: "すべて中止",
    },
    empty: {
      title: "動画を追加しましょう",
      message:
        "まとめて小さくして、容量を節約したり、チャットやメールで送ったりできます。",
      photos: "「写真」から選択",
      files: "「ファイル」から選択",
      privacy: "動画がこの端末の外に送信されることはありません",
    },
    addMenu: {
      title: "動画を追加",
      photos: { title: "写真", description: "写真ライブラリ" },
      files: { title: "ファイル", description: "この端末とクラウドドライブ" },
    },
    importing: {
      title: "動画を追加中…",
      message: "大きな動画は少し時間がかかる場合があります。",
    },
    fullList: {
      title: "リストがいっぱいです",
      message:
        "無料プランで追加できる動画は%{limit}本までです。動画を減らすか、新しいリストを作成してください。Proなら無制限です。",
      messageWhileRunning:
        "無料プランで追加できる動画は%{limit}本までです。この一括圧縮が終わるまでお待ちください。Proなら無制限です。",
      newBatch: "新しいリスト",
    },
    interrupted: {
      title: "圧縮が中断されました",
      message: {
        other:
          "%{count}本の動画を残してSlimreelが終了しました。「再開」をタップすると続行できます。",
      },
    },
    summary: {
      videoCount: { other: "%{count}本の動画" },
      videoCountOfLimit: "動画 %{videoCount}/%{limit}本",
      approximateSize: "約%{size}",
      smaller: "%{percent}削減",
      approximatelySmaller: "約%{percent}削減",
      sizesLabel: "%{before}から%{after}へ",
      approximateSizesLabel: "%{before}から約%{after}へ",
      estimating: "サイズを予測中…",
      noEstimate: "予測できません",
      hevcUnavailable:
        "この端末ではH.265を作成できないため、H.264を使用します。",
      seeResults: "結果を見る",
    },
    run: {
      title: "圧縮中 · %{doneCount}/%{totalCount}本完了",
      preparing: "準備中…",
      progressLabel: "全体の進行状況",
      savedSoFar: "現在%{size}節約",
      hints: {
        continuousWithNotification:
          "ほかのアプリに切り替えられます。完了したらお知らせします。",
        continuous: "ほかのアプリに切り替えても、圧縮は続きます。",
        bestEffort:
          "ほかのアプリに切り替えると、戻るまで一時停止する場合があります。",
        foregroundOnly: "完了するまでSlimreelを開いたままにしてください。",
      },
    },
    list: { title: "動画", clear: "クリア" },
    row: {
      openHint: "この動画の詳細を開きます",
      cancel: "%{name}を中止",
      retry: "%{name}を再試行",
      remove: "削除",
      estimate: "圧縮後 約%{size}",
      estimateWithNewSettings: "新しい設定では約%{size}",
      alreadySmall: "すでに小さい動画です",
      planHints: {
        outside_trim_range:
          "この動画はトリミングの開始位置より前に終わります。「圧縮設定」で開始位置を早めてください。",
        target_too_small:
          "この動画には%{size}以上が必要です。「圧縮設定」で目標サイズを大きくしてください。",
      },
      progressLabel: "進行状況",
      secondPass: "2パス目",
      finalPass: "最終パス",
      bytesSaved: "%{size}節約",
      noSaving: "節約なし（元の動画を推奨）",
      savedToPhotos: "「写真」に保存済み",
      outputLost: {
        title: "圧縮後の動画がありません",
        hint: "空き容量を確保するため、端末によって削除されました。再試行すると再圧縮されます。",
      },
      reencodeFailed: "再圧縮できませんでした：%{cause}",
    },
    removeDialog: {
      title: "この動画をリストから削除しますか？",
      message:
        "「%{name}」の圧縮後の動画は「写真」に保存されていないため、失われます。元の動画はそのまま残ります。",
      confirm: "削除",
    },
    clearDialog: {
      clear: { title: "リストをクリアしますか？", confirm: "クリア" },
      newBatch: {
        title: "新しいリストを作成しますか？",
        confirm: "クリアして作成",
      },
      message: "リストが空になります。元の動画はそのまま残ります。",
      unsavedMessage: {
        other:
          "「写真」に保存されていない圧縮後の動画%{count}本が削除されます。元の動画はそのまま残ります。",
      },
    },
  },

  notices: {
    duplicatesSkipped: { other: "%{count}本はすでにリストにあります" },
    batchLimitReached: {
      other:
        "無料プランは%{limit}本までのため、%{count}本は追加されませんでした。",
    },
    sourcesRestored: { other: "%{count}本の動画が再び利用可能になりました" },
    stillUnreadable: { other: "%{count}本の動画はやはり読み込めません" },
    proRevoked:
      "Proが無効になりました。今後はトリミングなどのPro設定なしで圧縮されます。",
    runLimited: "無料プランで一度に圧縮できる動画は%{limit}本までです。",
    shareFailed: {
      output_missing:
        "圧縮後の動画がこの端末にありません。共有するには再圧縮してください。",
      share_failed: "この動画を共有できませんでした。再試行してください。",
    },
    storageWriteFailed:
      "最新の変更を保存できませんでした。この端末の空き容量を増やしてください。",
  },

  notifications: {
    channelProgress: "圧縮の進行状況",
    channelResults: "圧縮の完了",
    progressTitle: "動画を圧縮中",
    progressMessage: "%{totalCount}本中%{finishedCount}本完了",
    finishedTitle: "圧縮が終了しました",
    doneCount: { other: "%{count}本完了" },
    failedCount: { other: "%{count}本失敗" },
    cancelledCount: { other: "%{count}本中止" },
    separator: "、",
  },

  presets: {
    title: "マイプリセット",
    names: {
      socialChat: "チャット",
      messaging: "メッセージ",
      email: "メール",
      photoSharing: "写真SNS",
      spaceSaving: "容量節約",
      hdArchive: "HD保存",
    },
    descriptions: {
      socialChat: "軽くてすぐ送れる",
      messaging: "%{size}未満",
      email: "%{size}未満",
      photoSharing: "鮮明な1080p",
      spaceSaving: "最小 · %{codec}",
      hdArchive: "最高画質 · %{codec}",
    },
    summary: {
      custom: "カスタム",
      originalResolution: "元の解像度",
      autoResolution: "自動縮小",
      maxShortEdge: "最大%{shortEdge}p",
      maxFrameSize: "最大%{frameSize}",
      targetSize: "%{size}未満",
      bitrate: "%{bitrate} kbps",
      trimmed: "トリミングあり",
      rotated: "%{degrees}°回転",
      colorAdjusted: "色調整あり",
      audioRemoved: "音声なし",
    },
    hint: "使用するプリセットをタップしてください。",
    inUse: "使用中",
    empty: {
      title: "プリセットはまだありません",
      message:
        "「圧縮設定」で設定して「プリセットに保存」を選ぶと、次回からワンタップで使えます。",
      freeMessage:
        "Proなら、自分の設定を保存して次回からワンタップで使えます。",
      action: "圧縮設定を開く",
    },
    locked: {
      title: "マイプリセットにはProが必要です",
      message: "再びProになるまで、ここに保管されます。",
    },
    nameDialog: {
      saveTitle: "プリセットに保存",
      renameTitle: "プリセット名を変更",
      field: "プリセット名",
      length: "%{length}/%{max}",
      save: "保存",
      issues: {
        empty: "名前を入力してください。",
        tooLong: "%{max}文字以内で入力してください。",
        duplicate: "同じ名前のプリセットがすでにあります。",
      },
    },
    renameLabel: "%{name}の名前を変更",
    deleteLabel: "%{name}を削除",
    deleteDialog: {
      title: "「%{name}」を削除しますか？",
      message: "この操作は取り消せません。動画と現在の設定はそのまま残ります。",
      confirm: "削除",
    },
  },

  results: {
    title: "結果",
    newBatch: "新しいリスト",
    ring: {
      label: "節約した容量",
      smaller: "%{percent}削減",
      noSaving: "小さくなりませんでした",
      nothingCompressed: "圧縮した動画はありません",
    },
    counts: {
      done: "完了",
      failed: "失敗",
      cancelled: "中止",
      label: "%{state}：%{total}",
    },
    saveAll: "すべて「写真」に保存",
    saving: "%{totalCount}本中%{position}本目を保存中",
    savingProgressLabel: "保存の進行状況",
    saved: { other: "%{count}本の動画を「写真」に保存しました" },
    partlySaved: "%{totalCount}本中%{savedCount}本を保存しました",
    showMoreFailures: "さらに表示",
    skipped: {
      title: { other: "%{count}本の動画は小さくなりませんでした" },
      message: {
        other:
          "元の動画を残してください。「すべて『写真』に保存」の対象にはなりません。",
      },
    },
    originalsUntouched: "元の動画はそのまま残っています。",
    deleteOriginals: {
      other:
        "空き容量を増やすには、「写真」に保存した%{count}本について元の動画を削除してください。",
    },
    keepTrimmedOriginals:
      "トリミングした動画には一部しか含まれません。残りも必要な場合は元の動画を残してください。",
    retryFailed: "失敗した動画を再試行",
    backToList: "リストに戻る",
  },

  settings: {
    title: "設定",
    getPro: "Slimreel Proを入手",
    getProDescription: "本数無制限、4K、トリミング、色調整",
    proDescription: "ずっとお使いいただけます。ありがとうございます！",
    general: "一般",
    language: "言語",
    systemLanguage: "端末の設定に従う",
    notifications: "通知",
    notificationStatus: {
      granted: "許可済み",
      denied: "オフ",
      undetermined: "未設定",
    },
    notificationDescription: {
      granted: "圧縮が終わるとお知らせします",
      denied: "端末の設定でオンにできます",
      undetermined: "タップすると、圧縮の終了時に通知を受け取れます",
    },
    storage: "ストレージ",
    deleteOutputs: "保存後にコピーを削除",
    deleteOutputsDescription:
      "「写真」に保存したら、アプリ内のコピーを削除します",
    about: "このアプリについて",
    version: "バージョン",
    privacy: "プライバシー",
    privacyDescription: "アカウント、広告、データ収集なし",
    privacyFacts: {
      onDevice: {
        title: "動画は端末の外に出ません",
        description: "Slimreelは端末内で圧縮し、何もアップロードしません。",
      },
      noTracking: {
        title: "データを収集しません",
        description:
          "アカウント、トラッキング、広告はありません。Proの購入はアプリストアが処理します。",
      },
      originals: {
        title: "元の動画は変更しません",
        description: "Slimreelは、選んだ動画のコピーを使って処理します。",
      },
      location: {
        title: "位置情報を残すかどうかを選べます",
        description:
          "「圧縮設定」で「位置情報を残す」がオンの場合のみ、圧縮後の動画に位置情報が残ります。",
      },
    },
  },

  states: {
    loading: "読み込み中",
    ready: "準備完了",
    queued: "待機中",
    compressing: "圧縮中",
    done: "完了",
    failed: "失敗",
    cancelled: "中止",
  },

  stats: {
    title: "統計",
    savedLabel: "これまでに節約した容量",
    savedCaption: "元のファイルとの比較",
    emptyCaption: "動画を圧縮すると、節約した容量がここに表示されます",
    videoCountLabel: { other: "圧縮した動画" },
    averageLabel: "1本あたりの節約",
    storageLabel: "この端末",
    storageFree: "空き %{free} / %{total}",
    reset: "リセット",
    resetTitle: "統計をリセットしますか？",
    resetMessage: "合計がゼロに戻ります。動画はそのまま残ります。",
  },

  units: {
    kilobytes: "%{value} KB",
    megabytes: "%{value} MB",
    gigabytes: "%{value} GB",
    terabytes: "%{value} TB",
    percent: "%{value}%",
    ratio: "%{value}:1",
    frameSize: "%{width}×%{height}",
    secondsLeft: "残り%{seconds}秒",
    minutesLeft: "残り約%{minutes}分",
    hoursLeft: "残り約%{hours}時間",
    hoursAndMinutesLeft: "残り約%{hours}時間%{minutes}分",
  },

  upgrade: {
    title: "Slimreel Pro",
    subtitle: "一度の購入で、ずっと使えます。",
    benefits: {
      batch: {
        title: "本数無制限",
        description: "動画を好きなだけ追加できます",
      },
      concurrency: {
        title: "最大4本を同時に圧縮",
        description: "大量の動画も早く終わります",
      },
      resolution: { title: "4K出力", description: "細部までそのまま残せます" },
      editing: {
        title: "トリミング、回転、色調整",
        description: "圧縮と同時に処理できます",
      },
      presets: {
        title: "自分だけのプリセット",
        description: "音声のサンプルレートも設定できます",
      },
      future: { title: "今後のPro機能", description: "追加料金なしで使えます" },
    },
    loadingPrice: "価格を取得中…",
    buy: "購入 · %{price}",
    restore: "購入を復元",
    restoreHint: "購入済みの場合、Proを有効にします",
    processing: "ストアの応答を待っています…",
    tryAgain: "再試行",
    continue: "続ける",
    pending: {
      title: "購入は保留中です",
      message: "支払いが承認されると、Proが自動的に有効になります。",
    },
    error: {
      title: "ストアに接続できません。後でお試しください",
      message: "接続を確認して再試行してください。",
    },
    nothingToRestore: {
      title: "復元できる購入がありません",
      message: "Proを購入したアカウントでストアにサインインしてください。",
    },
    success: {
      title: "Proが有効になりました",
      message: "ありがとうございます！以下の機能をずっとお使いいただけます。",
    },
    alreadyPro: {
      title: "Slimreel Proをご利用中です",
      message: "以下の機能をずっとお使いいただけます。",
    },
  },
};
