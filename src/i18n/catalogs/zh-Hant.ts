import type { Catalog } from "../catalog";

/** Traditional Chinese, model-written, with Taiwan's vocabulary. */
export const zhHant: Catalog = {
  common: {
    appName: "Slimreel",
    back: "返回",
    cancel: "取消",
    close: "關閉",
    dismiss: "關閉提示",
    goPro: "升級 Pro",
    notNow: "稍後再說",
    openSettings: "開啟設定",
    pro: "Pro",
    requiresPro: "需要 Pro",
    retry: "重試",
    separator: "\u00a0· ",
  },

  configure: {
    title: "壓縮設定",
    apply: "套用",
    saveAsPreset: "儲存為預設集",
    presets: "預設集",
    done: "完成",
    original: "原始",
    lockedControl: "%{name}，需要 Pro",
    kbps: "%{value} kbps",
    codec: {
      label: "編碼格式",
      hint: "H.264 相容性最佳，H.265 檔案較小。",
      unavailable: "這支手機無法製作 H.265 影片，將使用 H.264。",
    },
    resolution: {
      label: "解析度",
      modes: { original: "原始", auto: "自動縮小", custom: "自訂" },
      hints: {
        original: "影片的寬度和高度維持不變。",
        auto: "尺寸逐次減半，直到不超過 1280×720。",
        custom: "影片會縮小至此尺寸以內，不裁切畫面。",
      },
      times: "×",
      needsPro: "超過 %{frameSize} 需要 Pro",
      largest: "最大尺寸為 %{frameSize}。",
      result: "輸出：%{frameSizes}",
    },
    advanced: { label: "進階", summary: "位元率、影格率、音訊" },
    size: {
      label: "檔案大小",
      modes: { automatic: "自動", bitrate: "位元率", targetSize: "目標大小" },
      quality: "畫質",
      qualityLevels: { low: "低", standard: "標準", high: "高" },
      videoBitrate: "視訊位元率 ≈ %{bitrate} kbps",
      videoBitrateRange: "視訊位元率 ≈ %{min}–%{max} kbps",
      allowDownscale: "必要時降低解析度",
      allowDownscaleHint: "目標大小較小時，畫面更乾淨。",
      twoPass: "兩階段編碼",
      twoPassHint: "檢查結果，大小有落差時再壓縮一次。可能需要兩倍時間。",
    },
    frameRate: { label: "影格率", hint: "影格率較低的影片會維持原樣。" },
    audio: {
      label: "音訊",
      remove: "移除音訊",
      bitrate: "音訊位元率",
      sampleRate: "取樣率",
      kilohertz: "%{value} kHz",
    },
    privacy: {
      label: "隱私權",
      keepLocation: "保留位置資訊",
      keepLocationHint: "收到影片的人都能看到拍攝地點。",
    },
    trim: { label: "修剪", hint: "兩欄都留空即可保留完整影片。" },
    rotation: { label: "旋轉", degrees: "%{value}°" },
    color: {
      label: "調色",
      reset: "重置",
      resetLabel: "重置調色",
      brightness: "亮度",
      contrast: "對比",
      saturation: "飽和度",
    },
    preview: { label: "預覽", description: "旋轉和調色效果預覽" },
    fieldNames: {
      width: "寬度",
      height: "高度",
      bitrateKbps: "位元率（kbps）",
      targetSizeMB: "目標大小（MB）",
      trimStart: "修剪起點（秒）",
      trimEnd: "修剪終點（秒）",
    },
    fieldUnits: {
      width: "寬",
      height: "高",
      bitrateKbps: "kbps",
      targetSizeMB: "MB／每部影片",
      trimStart: "秒開始",
      trimEnd: "秒結束",
    },
    fieldIssues: {
      empty: "請輸入數字。",
      notNumber: "請只輸入數字，不要包含字母或符號。",
      notInteger: "請輸入整數。",
      belowMinimum: "請輸入 %{min} 以上的數字。",
      aboveMaximum: "請輸入 %{max} 以下的數字。",
      notAfterStart: "終點必須晚於起點。",
    },
    readAs: "已解讀為 %{value}",
    problems: {
      targetTooSmall: "目標大小太小",
      targetTooSmallMessage: {
        other: "下列影片需要至少 %{minimum} MB 的目標大小：%{names}",
      },
      useMinimum: "使用 %{minimum} MB",
      outsideTrim: "超出修剪範圍",
      outsideTrimMessage: {
        other: "下列影片在修剪起點之前就已結束，無法壓縮：%{names}",
      },
      alreadySmall: {
        other: "使用目前的設定，%{count} 部影片可能不會明顯變小。",
      },
    },
    list: {
      separator: "、",
      withMore: { other: "%{items} 及其他 %{count} 項" },
    },
    footer: {
      empty: "加入影片即可查看壓縮後的大小。",
      source: { other: "%{count} 部影片 · %{size}" },
      estimate: "壓縮後約 %{size}",
      limit: "不超過 %{size}",
      invalidField: "請檢查此欄位：%{name}",
      targetTooSmall: { other: "目標大小對 %{count} 部影片來說太小" },
      outsideTrim: { other: "%{count} 部影片在修剪起點之前結束" },
    },
    discard: {
      title: "要捨棄變更嗎？",
      message: "你的變更尚未套用。",
      confirm: "捨棄",
      dismiss: "繼續編輯",
    },
    running: { title: "正在壓縮", message: "此批次結束後即可變更設定。" },
  },

  detail: {
    title: "影片",
    original: "原始影片",
    output: "壓縮後",
    planned: "預估",
    play: "播放",
    pause: "暫停",
    position: "播放位置",
    time: "%{position} / %{duration}",
    timeSpoken: "%{position}，共 %{duration}",
    fullscreen: {
      original: "以全螢幕顯示原始影片",
      output: "以全螢幕顯示壓縮後的影片",
    },
    loadFailed: "無法載入這部影片",
    reloadHint: {
      original: "重新載入原始影片",
      output: "重新載入壓縮後的影片",
    },
    loading: { title: "正在讀取影片…", message: "詳細資訊即將顯示。" },
    placeholder: {
      notCompressed: { title: "尚未壓縮", message: "壓縮結果會在這裡播放。" },
      inQueue: { title: "即將就緒", message: "壓縮結果會在這裡播放。" },
      saved: {
        title: "已儲存到「照片」",
        message: "App 內的副本已刪除，以釋出空間。",
      },
      lost: { title: "已不在這支手機上", message: "重新壓縮即可再次產生。" },
    },
    ratio: "壓縮比",
    approximate: "≈ %{value}",
    result: {
      saving: "節省空間",
      noSaving: "未節省空間，請保留原始影片",
      noSavingMessage: "壓縮後的影片並未比原始影片小。",
    },
    estimate: {
      saving: "預估節省",
      noSaving: "預估無法節省空間",
      noSavingMessage: "請在「壓縮設定」中改用檔案較小的預設集。",
    },
    metadata: {
      dateKept: "已保留日期",
      dateLost: "未保留日期",
      locationKept: "已保留位置資訊",
      locationRemoved: "已移除位置資訊",
      hdrKept: "已保留 HDR",
      hdrConverted: "HDR 已轉換為標準色彩",
    },
    previousOutputKept: "以下是這次嘗試之前的結果。",
    waiting: "正在排隊",
    secondPass: "第二階段",
    compress: "壓縮",
    compressAgain: "重新壓縮",
    share: "分享",
    save: "儲存到「照片」",
    saving: "正在儲存…",
    saved: "已儲存到「照片」",
    saveFailed: "未儲存",
    removedTitle: "這部影片已不在列表中",
    removedMessage: "原始影片不受影響。",
  },

  errors: {
    video: {
      unreadable_file: {
        title: "無法讀取檔案",
        hint: "此檔案已損毀或不是影片。請將其移除，或加入其他副本。",
      },
      unsupported_format: {
        title: "不支援的格式",
        hint: "這支手機無法轉換這部影片。請改用 H.264 或較低的解析度。",
      },
      not_enough_storage: {
        title: "儲存空間不足",
        hint: "請釋出手機上的部分空間，然後重試。",
      },
      outside_trim_range: {
        title: "超出修剪範圍",
        hint: "這部影片在修剪起點之前就已結束。請在「壓縮設定」中將起點提前，然後重試。",
      },
      target_too_small: {
        title: "目標大小太小",
        hint: "這部影片太長，無法壓縮到該大小。請在「壓縮設定」中調高目標大小，然後重試。",
      },
      target_size_exceeded: {
        title: "無法達到目標大小",
        hint: "請在「壓縮設定」中調高目標大小或降低解析度，然後重試。",
      },
      interrupted: {
        title: "已中斷",
        hint: "Slimreel 在這部影片完成前已關閉。請重試以進行壓縮。",
      },
      source_missing: {
        title: "影片已無法使用",
        hint: "手機已清除這部影片在 Slimreel 中的副本。請重新加入影片。",
      },
      encoder_stalled: {
        title: "壓縮已停滯",
        hint: "請關閉其他正在使用影片或相機的 App，然後重試。",
      },
      invalid_output: {
        title: "壓縮結果已損毀",
        hint: "壓縮後的影片未通過檢查。請重試，或改用其他設定。",
      },
      encoder_failed: {
        title: "壓縮失敗",
        hint: "請重試。如果仍然失敗，請改用 H.264 或較低的解析度。",
      },
    },
    picker: {
      access_denied:
        "Slimreel 需要取用你的照片，才能加入所選影片。你可以在「設定」中允許取用。",
      not_enough_storage:
        "儲存空間不足，無法加入這些影片。請釋出部分空間後重試。",
      download_failed: "有影片無法下載。請檢查網路連線後重試。",
      picker_failed: "無法加入影片。請重試。",
    },
    save: {
      access_denied:
        "Slimreel 需要你的許可，才能將影片加入「照片」。你可以在「設定」中允許取用。",
      not_enough_storage:
        "儲存空間不足，無法儲存這部影片。請釋出部分空間後重試。",
      output_missing: "壓縮後的影片已不在這支手機上。請重新壓縮後再儲存。",
      save_failed: "無法將這部影片儲存到「照片」。請重試。",
    },
    accessDeniedTitle: "允許取用「照片」",
    unexpected: {
      title: "發生錯誤",
      message: "你的列表和原始影片都不受影響。",
      action: "重試",
    },
  },

  home: {
    openStats: "統計",
    openSettings: "設定",
    actions: {
      add: "加入",
      configure: "壓縮設定",
      compress: "壓縮",
      compressAgain: "重新壓縮",
      resume: "繼續",
      results: "結果",
      cancelAll: "全部取消",
    },
    empty: {
      title: "加入影片即可開始",
      message: "一次壓縮多部影片，節省空間，或方便透過聊天和電子郵件傳送。",
      photos: "從「照片」選擇",
      files: "瀏覽「檔案」",
      privacy: "你的影片絕不會離開這支手機",
    },
    addMenu: {
      title: "加入影片",
      photos: { title: "照片", description: "你的照片圖庫" },
      files: { title: "檔案", description: "這支手機和雲端硬碟" },
    },
    importing: {
      title: "正在加入影片…",
      message: "較大的影片可能需要一點時間。",
    },
    fullList: {
      title: "列表已滿",
      message:
        "免費版最多可加入 %{limit} 部影片。請移除部分影片、新增批次，或升級 Pro 解除限制。",
      messageWhileRunning:
        "免費版最多可加入 %{limit} 部影片。請等待此批次完成，或升級 Pro 解除限制。",
      newBatch: "新增批次",
    },
    interrupted: {
      title: "壓縮已中斷",
      message: {
        other:
          "Slimreel 關閉時還有 %{count} 部影片未完成。點一下「繼續」即可完成。",
      },
    },
    summary: {
      videoCount: { other: "%{count} 部影片" },
      videoCountOfLimit: "%{videoCount}/%{limit} 部影片",
      approximateSize: "≈ %{size}",
      smaller: "縮小 %{percent}",
      approximatelySmaller: "約縮小 %{percent}",
      sizesLabel: "從 %{before} 到 %{after}",
      approximateSizesLabel: "從 %{before} 到約 %{after}",
      estimating: "正在預估大小…",
      noEstimate: "無法預估",
      hevcUnavailable: "這支手機無法製作 H.265，將使用 H.264。",
      seeResults: "查看結果",
    },
    run: {
      title: "正在壓縮 · 已完成 %{doneCount}/%{totalCount}",
      preparing: "正在準備…",
      progressLabel: "批次進度",
      savedSoFar: "已節省 %{size}",
      hints: {
        continuousWithNotification:
          "你可以切換到其他 App，完成後我們會通知你。",
        continuous: "你可以切換到其他 App，壓縮會繼續進行。",
        bestEffort: "切換到其他 App 後，壓縮可能會暫停，直到你返回。",
        foregroundOnly: "完成前請讓 Slimreel 保持開啟。",
      },
    },
    list: { title: "影片", clear: "清除" },
    row: {
      openHint: "開啟這部影片的詳細資訊",
      cancel: "取消 %{name}",
      retry: "重試 %{name}",
      remove: "移除",
      estimate: "壓縮後約 %{size}",
      estimateWithNewSettings: "使用新設定約 %{size}",
      alreadySmall: "已經很小",
      planHints: {
        outside_trim_range:
          "這部影片在修剪起點之前就已結束。請在「壓縮設定」中將起點提前。",
        target_too_small:
          "這部影片至少需要 %{size}。請在「壓縮設定」中調高目標大小。",
      },
      progressLabel: "進度",
      secondPass: "第二階段",
      finalPass: "最後階段",
      bytesSaved: "節省 %{size}",
      noSaving: "未節省空間，請保留原始影片",
      savedToPhotos: "已儲存到「照片」",
      outputLost: {
        title: "壓縮後的影片已遺失",
        hint: "手機為了釋出空間已將其清除。重試即可重新壓縮。",
      },
      reencodeFailed: "無法重新壓縮：%{cause}",
    },
    removeDialog: {
      title: "要移除這部影片嗎？",
      message:
        "「%{name}」壓縮後的影片尚未儲存到「照片」，將會被刪除。原始影片不受影響。",
      confirm: "移除",
    },
    clearDialog: {
      clear: { title: "要清除列表嗎？", confirm: "清除列表" },
      newBatch: { title: "要新增批次嗎？", confirm: "清除並新增" },
      message: "列表將會清空。原始影片不受影響。",
      unsavedMessage: {
        other:
          "%{count} 部壓縮後的影片尚未儲存到「照片」，將會被刪除。原始影片不受影響。",
      },
    },
  },

  notices: {
    duplicatesSkipped: { other: "%{count} 部影片已在列表中" },
    batchLimitReached: {
      other: "免費版最多可加入 %{limit} 部影片，有 %{count} 部未加入。",
    },
    sourcesRestored: { other: "%{count} 部影片已可再次使用" },
    stillUnreadable: { other: "仍無法讀取 %{count} 部影片" },
    proRevoked: "Pro 已失效。現在壓縮影片時不再套用修剪等 Pro 設定。",
    runLimited: "免費版每批最多壓縮 %{limit} 部影片。",
    shareFailed: {
      output_missing: "壓縮後的影片已不在這支手機上。請重新壓縮後再分享。",
      share_failed: "無法分享這部影片。請重試。",
    },
    storageWriteFailed: "無法儲存你的最新變更。請釋出手機上的部分空間。",
  },

  notifications: {
    channelProgress: "壓縮進度",
    channelResults: "批次完成",
    progressTitle: "正在壓縮影片",
    progressMessage: "已完成 %{finishedCount}/%{totalCount}",
    finishedTitle: "壓縮已結束",
    doneCount: { other: "%{count} 部已完成" },
    failedCount: { other: "%{count} 部失敗" },
    cancelledCount: { other: "%{count} 部已取消" },
    separator: "，",
  },

  presets: {
    title: "我的預設集",
    names: {
      socialChat: "社群聊天",
      messaging: "通訊軟體",
      email: "電子郵件",
      photoSharing: "照片社群",
      spaceSaving: "節省空間",
      hdArchive: "高畫質封存",
    },
    descriptions: {
      socialChat: "檔案小，傳送快",
      messaging: "小於 %{size}",
      email: "小於 %{size}",
      photoSharing: "清晰 1080p",
      spaceSaving: "檔案最小 · %{codec}",
      hdArchive: "畫質最佳 · %{codec}",
    },
    summary: {
      custom: "自訂",
      originalResolution: "原始解析度",
      autoResolution: "自動縮小",
      maxShortEdge: "最高 %{shortEdge}p",
      maxFrameSize: "最高 %{frameSize}",
      targetSize: "小於 %{size}",
      bitrate: "%{bitrate} kbps",
      trimmed: "已修剪",
      rotated: "旋轉 %{degrees}°",
      colorAdjusted: "已調色",
      audioRemoved: "無音訊",
    },
    hint: "點一下預設集即可使用。",
    inUse: "使用中",
    empty: {
      title: "還沒有預設集",
      message:
        "在「壓縮設定」中調整好後，選擇「儲存為預設集」，下次點一下就能使用。",
      freeMessage: "升級 Pro 後可儲存自己的設定，下次點一下就能使用。",
      action: "開啟壓縮設定",
    },
    locked: {
      title: "使用你的預設集需要 Pro",
      message: "預設集會保留在這裡，再次擁有 Pro 後即可使用。",
    },
    nameDialog: {
      saveTitle: "儲存為預設集",
      renameTitle: "重新命名預設集",
      field: "預設集名稱",
      length: "%{length}/%{max}",
      save: "儲存",
      issues: {
        empty: "請輸入名稱。",
        tooLong: "請勿超過 %{max} 個字元。",
        duplicate: "已有同名的預設集。",
      },
    },
    renameLabel: "重新命名 %{name}",
    deleteLabel: "刪除 %{name}",
    deleteDialog: {
      title: "要刪除「%{name}」嗎？",
      message: "此動作無法復原。你的影片和目前的設定不受影響。",
      confirm: "刪除",
    },
  },

  results: {
    title: "結果",
    newBatch: "新增批次",
    ring: {
      label: "已節省",
      smaller: "縮小 %{percent}",
      noSaving: "沒有影片變小",
      nothingCompressed: "未壓縮任何影片",
    },
    counts: {
      done: "已完成",
      failed: "失敗",
      cancelled: "已取消",
      label: "%{state}：%{total}",
    },
    saveAll: "全部儲存到「照片」",
    saving: "正在儲存 %{position}/%{totalCount}",
    savingProgressLabel: "儲存進度",
    saved: { other: "已將 %{count} 部影片儲存到「照片」" },
    partlySaved: "已儲存 %{savedCount} 部，共 %{totalCount} 部",
    showMoreFailures: "顯示更多",
    skipped: {
      title: { other: "%{count} 部影片沒有變小" },
      message: {
        other: "請保留原始影片。「全部儲存到『照片』」會略過這類影片。",
      },
    },
    originalsUntouched: "原始影片不受影響。",
    deleteOriginals: {
      other:
        "若要釋出空間，請刪除已儲存到「照片」的 %{count} 部影片所對應的原始影片。",
    },
    keepTrimmedOriginals:
      "修剪後的副本只包含部分內容。如需其餘內容，請保留原始影片。",
    retryFailed: "重試失敗項目",
    backToList: "返回列表",
  },

  settings: {
    title: "設定",
    getPro: "取得 Slimreel Pro",
    getProDescription: "不限數量、4K、修剪和調色",
    proDescription: "已永久解鎖，感謝支持！",
    general: "一般",
    language: "語言",
    systemLanguage: "跟隨系統",
    notifications: "通知",
    notificationStatus: {
      granted: "已允許",
      denied: "已關閉",
      undetermined: "尚未設定",
    },
    notificationDescription: {
      granted: "批次完成時通知你",
      denied: "請在手機設定中開啟",
      undetermined: "點一下即可在批次完成時收到通知",
    },
    storage: "儲存空間",
    deleteOutputs: "儲存後刪除副本",
    deleteOutputsDescription: "儲存到「照片」後，刪除 App 內的副本",
    about: "關於",
    version: "版本",
    privacy: "隱私權",
    privacyDescription: "不需帳號，沒有廣告，不收集資料",
    privacyFacts: {
      onDevice: {
        title: "影片只留在你的手機上",
        description: "Slimreel 在手機上壓縮影片，不會上傳任何內容。",
      },
      noTracking: {
        title: "不收集任何資料",
        description: "沒有帳號、追蹤或廣告。Pro 的購買由 App 商店處理。",
      },
      originals: {
        title: "絕不更動原始影片",
        description: "Slimreel 只處理所選影片的副本。",
      },
      location: {
        title: "位置資訊由你決定",
        description:
          "只有在「壓縮設定」中開啟「保留位置資訊」，壓縮後的影片才會保留位置資訊。",
      },
    },
  },

  states: {
    loading: "載入中",
    ready: "就緒",
    queued: "排隊中",
    compressing: "壓縮中",
    done: "已完成",
    failed: "失敗",
    cancelled: "已取消",
  },

  stats: {
    title: "統計",
    savedLabel: "累計節省空間",
    savedCaption: "與原始檔案相比",
    emptyCaption: "壓縮影片後，節省的空間會顯示在這裡",
    videoCountLabel: { other: "已壓縮影片" },
    averageLabel: "平均每部節省",
    storageLabel: "這支手機",
    storageFree: "可用 %{free}，共 %{total}",
    reset: "重置",
    resetTitle: "要重置統計嗎？",
    resetMessage: "累計數字將歸零。你的影片不受影響。",
  },

  units: {
    kilobytes: "%{value} KB",
    megabytes: "%{value} MB",
    gigabytes: "%{value} GB",
    terabytes: "%{value} TB",
    percent: "%{value}%",
    ratio: "%{value}:1",
    frameSize: "%{width}×%{height}",
    secondsLeft: "剩餘 %{seconds} 秒",
    minutesLeft: "剩餘約 %{minutes} 分鐘",
    hoursLeft: "剩餘約 %{hours} 小時",
    hoursAndMinutesLeft: "剩餘約 %{hours} 小時 %{minutes} 分鐘",
  },

  upgrade: {
    title: "Slimreel Pro",
    subtitle: "一次購買，永久使用。",
    benefits: {
      batch: { title: "批次不限數量", description: "想加入多少影片都可以" },
      concurrency: {
        title: "最多同時壓縮 4 部",
        description: "更快完成大量影片",
      },
      resolution: { title: "4K 輸出", description: "保留每一個像素" },
      editing: { title: "修剪、旋轉和調色", description: "壓縮時一併完成" },
      presets: { title: "你的專屬預設集", description: "還可設定音訊取樣率" },
      future: { title: "未來的 Pro 功能", description: "不需額外付費" },
    },
    loadingPrice: "正在取得價格…",
    buy: "購買 · %{price}",
    restore: "回復購買項目",
    restoreHint: "如果你之前購買過，將解鎖 Pro",
    processing: "正在等待商店回應…",
    tryAgain: "重試",
    continue: "繼續",
    pending: { title: "購買待處理", message: "付款核准後，Pro 會自動解鎖。" },
    error: {
      title: "無法連線至商店，請稍後再試",
      message: "請檢查網路連線後重試。",
    },
    nothingToRestore: {
      title: "沒有可回復的購買項目",
      message: "請使用購買 Pro 時的帳號登入商店。",
    },
    success: { title: "Pro 已解鎖", message: "感謝支持！以下功能可永久使用。" },
    alreadyPro: {
      title: "你已擁有 Slimreel Pro",
      message: "以下功能可永久使用。",
    },
  },
};
