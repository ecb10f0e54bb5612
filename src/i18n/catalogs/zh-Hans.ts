import type { Catalog } from "../catalog";

/** Simplified Chinese, model-written. */
export const zhHans: Catalog = {
  common: {
    appName: "Slimreel",
    back: "返回",
    cancel: "取消",
    close: "关闭",
    goPro: "升级 Pro",
    notNow: "以后再说",
    openSettings: "打开设置",
    pro: "Pro",
    requiresPro: "需要 Pro",
    retry: "重试",
    separator: " · ",
  },

  configure: {
    title: "压缩设置",
    apply: "应用",
    saveAsPreset: "存为预设",
    presets: "预设",
    done: "完成",
    original: "原始",
    lockedControl: "%{name}，需要 Pro",
    kbps: "%{value} kbps",
    codec: {
      label: "编码格式",
      hint: "H.264 兼容性最好，H.265 文件更小。",
      unavailable: "此手机无法生成 H.265 视频，将使用 H.264。",
    },
    resolution: {
      label: "分辨率",
      modes: { original: "原始", auto: "自动缩小", custom: "自定义" },
      hints: {
        original: "视频的宽度和高度保持不变。",
        auto: "尺寸逐次减半，直到不超过 1280×720。",
        custom: "视频会缩小到此尺寸以内，不裁剪画面。",
      },
      times: "×",
      needsPro: "超过 %{frameSize} 需要 Pro",
      largest: "最大尺寸为 %{frameSize}。",
      result: "输出：%{frameSizes}",
    },
    advanced: { label: "高级", summary: "码率、帧率、音频" },
    size: {
      label: "文件大小",
      modes: { automatic: "自动", bitrate: "码率", targetSize: "目标大小" },
      quality: "画质",
      qualityLevels: { low: "低", standard: "标准", high: "高" },
      videoBitrate: "视频码率 ≈ %{bitrate} kbps",
      videoBitrateRange: "视频码率 ≈ %{min}–%{max} kbps",
      allowDownscale: "必要时降低分辨率",
      allowDownscaleHint: "目标大小较小时，画面更干净。",
      twoPass: "两遍编码",
      twoPassHint: "检查结果，大小有偏差时再压缩一遍。耗时可能加倍。",
    },
    frameRate: { label: "帧率", hint: "帧率更低的视频保持原帧率。" },
    audio: {
      label: "音频",
      remove: "移除音频",
      bitrate: "音频码率",
      sampleRate: "采样率",
      kilohertz: "%{value} kHz",
    },
    privacy: {
      label: "隐私",
      keepLocation: "保留位置信息",
      keepLocationHint: "收到视频的人都能看到拍摄地点。",
    },
    trim: { label: "修剪", hint: "两项都留空即可保留完整视频。" },
    rotation: { label: "旋转", degrees: "%{value}°" },
    color: {
      label: "调色",
      reset: "重置",
      resetLabel: "重置调色",
      brightness: "亮度",
      contrast: "对比度",
      saturation: "饱和度",
    },
    preview: { label: "预览", description: "旋转和调色效果预览" },
    fieldNames: {
      width: "宽度",
      height: "高度",
      bitrateKbps: "码率（kbps）",
      targetSizeMB: "目标大小（MB）",
      trimStart: "修剪起点（秒）",
      trimEnd: "修剪终点（秒）",
    },
    fieldUnits: {
      width: "宽",
      height: "高",
      bitrateKbps: "kbps",
      targetSizeMB: "MB／每个视频",
      trimStart: "秒开始",
      trimEnd: "秒结束",
    },
    fieldIssues: {
      empty: "请输入数字。",
      notNumber: "请只输入数字，不要包含字母或符号。",
      notInteger: "请输入整数。",
      belowMinimum: "请输入不小于 %{min} 的数字。",
      aboveMaximum: "请输入不大于 %{max} 的数字。",
      notAfterStart: "终点必须晚于起点。",
    },
    readAs: "已识别为 %{value}",
    problems: {
      targetTooSmall: "目标大小过小",
      targetTooSmallMessage: {
        other: "以下视频需要至少 %{minimum} MB 的目标大小：%{names}",
      },
      useMinimum: "使用 %{minimum} MB",
      outsideTrim: "超出修剪范围",
      outsideTrimMessage: {
        other: "以下视频在修剪起点之前就已结束，无法压缩：%{names}",
      },
      alreadySmall: {
        other: "使用当前设置，%{count} 个视频可能不会明显变小。",
      },
    },
    list: {
      separator: "、",
      withMore: { other: "%{items} 及另外 %{count} 个" },
    },
    footer: {
      empty: "添加视频即可查看压缩后的大小。",
      source: { other: "%{count} 个视频 · %{size}" },
      estimate: "压缩后约 %{size}",
      limit: "不超过 %{size}",
      invalidField: "请检查此项：%{name}",
      targetTooSmall: { other: "目标大小对 %{count} 个视频来说过小" },
      outsideTrim: { other: "%{count} 个视频在修剪起点之前结束" },
    },
    discard: {
      title: "要放弃更改吗？",
      message: "你的更改尚未应用。",
      confirm: "放弃",
      dismiss: "继续编辑",
    },
    running: { title: "正在压缩", message: "此批次结束后即可更改设置。" },
  },

  detail: {
    title: "视频",
    original: "原视频",
    output: "压缩后",
    planned: "预计",
    play: "播放",
    pause: "暂停",
    position: "播放位置",
    time: "%{position} / %{duration}",
    timeSpoken: "%{position}，共 %{duration}",
    fullscreen: { original: "全屏显示原视频", output: "全屏显示压缩后的视频" },
    loadFailed: "无法加载此视频",
    reloadHint: { original: "重新加载原视频", output: "重新加载压缩后的视频" },
    loading: { title: "正在读取视频…", message: "详细信息即将显示。" },
    placeholder: {
      notCompressed: { title: "尚未压缩", message: "压缩结果将在这里播放。" },
      inQueue: { title: "即将就绪", message: "压缩结果将在这里播放。" },
      saved: {
        title: "已保存到“照片”",
        message: "应用内的副本已删除，以释放空间。",
      },
      lost: { title: "已不在此手机上", message: "重新压缩即可再次生成。" },
    },
    ratio: "压缩比",
    approximate: "≈ %{value}",
    result: {
      saving: "节省空间",
      noSaving: "未节省空间，请保留原视频",
      noSavingMessage: "压缩后的视频并不比原视频小。",
    },
    estimate: {
      saving: "预计节省",
      noSaving: "预计无法节省空间",
      noSavingMessage: "请在“压缩设置”中尝试体积更小的预设。",
    },
    metadata: {
      dateKept: "已保留日期",
      dateLost: "未保留日期",
      locationKept: "已保留位置信息",
      locationRemoved: "已移除位置信息",
      hdrKept: "已保留 HDR",
      hdrConverted: "HDR 已转换为标准色彩",
    },
    previousOutputKept: "以下是本次尝试之前的结果。",
    waiting: "正在排队",
    secondPass: "第二遍",
    compress: "压缩",
    compressAgain: "重新压缩",
    share: "分享",
    save: "保存到“照片”",
    saving: "正在保存…",
    saved: "已保存到“照片”",
    saveFailed: "未保存",
    removedTitle: "此视频已不在列表中",
    removedMessage: "原视频不受影响。",
  },

  errors: {
    video: {
      unreadable_file: {
        title: "无法读取文件",
        hint: "此文件已损坏或不是视频。请将其移除，或添加其他副本。",
      },
      unsupported_format: {
        title: "格式不受支持",
        hint: "此手机无法转换该视频。请尝试 H.264 或更低的分辨率。",
      },
      not_enough_storage: {
        title: "存储空间不足",
        hint: "请释放手机上的部分空间，然后重试。",
      },
      outside_trim_range: {
        title: "超出修剪范围",
        hint: "此视频在修剪起点之前就已结束。请在“压缩设置”中将起点提前，然后重试。",
      },
      target_too_small: {
        title: "目标大小过小",
        hint: "此视频太长，无法压缩到该大小。请在“压缩设置”中调高目标大小，然后重试。",
      },
      target_size_exceeded: {
        title: "未能达到目标大小",
        hint: "请在“压缩设置”中调高目标大小或降低分辨率，然后重试。",
      },
      interrupted: {
        title: "已中断",
        hint: "Slimreel 在此视频完成前被关闭。请重试以进行压缩。",
      },
      source_missing: {
        title: "视频已不可用",
        hint: "手机已清除此视频在 Slimreel 中的副本。请重新添加该视频。",
      },
      encoder_stalled: {
        title: "压缩已停滞",
        hint: "请关闭其他正在使用视频或相机的应用，然后重试。",
      },
      invalid_output: {
        title: "压缩结果已损坏",
        hint: "压缩后的视频未通过检查。请重试，或尝试其他设置。",
      },
      encoder_failed: {
        title: "压缩失败",
        hint: "请重试。如果仍然失败，请尝试 H.264 或更低的分辨率。",
      },
    },
    picker: {
      access_denied:
        "Slimreel 需要访问你的照片才能添加所选视频。你可以在“设置”中允许访问。",
      not_enough_storage:
        "存储空间不足，无法添加这些视频。请释放部分空间后重试。",
      download_failed: "有视频无法下载。请检查网络连接后重试。",
      picker_failed: "无法添加视频。请重试。",
    },
    save: {
      access_denied:
        "Slimreel 需要你的许可才能将视频添加到“照片”。你可以在“设置”中允许访问。",
      not_enough_storage:
        "存储空间不足，无法保存此视频。请释放部分空间后重试。",
      output_missing: "压缩后的视频已不在此手机上。请重新压缩后再保存。",
      save_failed: "无法将此视频保存到“照片”。请重试。",
    },
    accessDeniedTitle: "允许访问“照片”",
    unexpected: {
      title: "出了点问题",
      message: "你的列表和原视频均不受影响。",
      action: "重试",
    },
  },

  home: {
    openStats: "统计",
    openSettings: "设置",
    actions: {
      add: "添加",
      configure: "压缩设置",
      compress: "压缩",
      compressAgain: "重新压缩",
      resume: "继续",
      results: "结果",
      cancelAll: "全部取消",
    },
    empty: {
      title: "添加视频即可开始",
      message: "一次压缩多个视频，节省空间，或方便通过聊天和邮件发送。",
      photos: "从“照片”选择",
      files: "浏览“文件”",
      privacy: "你的视频绝不会离开这部手机",
    },
    addMenu: {
      title: "添加视频",
      photos: { title: "照片", description: "你的照片图库" },
      files: { title: "文件", description: "此手机和云盘" },
    },
    importing: {
      title: "正在添加视频…",
      message: "较大的视频可能需要一点时间。",
    },
    fullList: {
      title: "列表已满",
      message:
        "免费版最多可添加 %{limit} 个视频。请移除部分视频、新建批次，或升级 Pro 解除限制。",
      messageWhileRunning:
        "免费版最多可添加 %{limit} 个视频。请等待此批次完成，或升级 Pro 解除限制。",
      newBatch: "新建批次",
    },
    interrupted: {
      title: "压缩已中断",
      message: {
        other:
          "Slimreel 关闭时还有 %{count} 个视频未完成。轻点“继续”即可完成。",
      },
    },
    summary: {
      videoCount: { other: "%{count} 个视频" },
      videoCountOfLimit: "%{videoCount}/%{limit} 个视频",
      approximateSize: "≈ %{size}",
      smaller: "减小 %{percent}",
      approximatelySmaller: "约减小 %{percent}",
      sizesLabel: "从 %{before} 到 %{after}",
      approximateSizesLabel: "从 %{before} 到约 %{after}",
      estimating: "正在估算大小…",
      noEstimate: "无法估算",
      hevcUnavailable: "此手机无法生成 H.265，将使用 H.264。",
      seeResults: "查看结果",
    },
    run: {
      title: "正在压缩 · 已完成 %{doneCount}/%{totalCount}",
      preparing: "正在准备…",
      progressLabel: "批次进度",
      savedSoFar: "已节省 %{size}",
      hints: {
        continuousWithNotification:
          "你可以切换到其他应用，完成后我们会通知你。",
        continuous: "你可以切换到其他应用，压缩会继续进行。",
        bestEffort: "切换到其他应用后，压缩可能会暂停，直到你返回。",
        foregroundOnly: "完成前请保持 Slimreel 打开。",
      },
    },
    list: { title: "视频", clear: "清空" },
    row: {
      openHint: "打开此视频的详细信息",
      cancel: "取消 %{name}",
      retry: "重试 %{name}",
      remove: "移除",
      estimate: "压缩后约 %{size}",
      estimateWithNewSettings: "使用新设置约 %{size}",
      alreadySmall: "已经很小",
      planHints: {
        outside_trim_range:
          "此视频在修剪起点之前就已结束。请在“压缩设置”中将起点提前。",
        target_too_small:
          "此视频至少需要 %{size}。请在“压缩设置”中调高目标大小。",
      },
      progressLabel: "进度",
      secondPass: "第二遍",
      finalPass: "最后一遍",
      bytesSaved: "节省 %{size}",
      noSaving: "未节省空间，请保留原视频",
      savedToPhotos: "已保存到“照片”",
      outputLost: {
        title: "压缩后的视频已丢失",
        hint: "手机为释放空间已将其清除。重试即可重新压缩。",
      },
      reencodeFailed: "无法重新压缩：%{cause}",
    },
    removeDialog: {
      title: "要移除此视频吗？",
      message:
        "“%{name}”压缩后的视频尚未保存到“照片”，将被删除。原视频不受影响。",
      confirm: "移除",
    },
    clearDialog: {
      clear: { title: "要清空列表吗？", confirm: "清空列表" },
      newBatch: { title: "要新建批次吗？", confirm: "清空并新建" },
      message: "列表将被清空。原视频不受影响。",
      unsavedMessage: {
        other:
          "%{count} 个压缩后的视频尚未保存到“照片”，将被删除。原视频不受影响。",
      },
    },
  },

  notices: {
    duplicatesSkipped: { other: "%{count} 个视频已在列表中" },
    batchLimitReached: {
      other: "免费版最多可添加 %{limit} 个视频，有 %{count} 个未添加。",
    },
    sourcesRestored: { other: "%{count} 个视频已恢复可用" },
    stillUnreadable: { other: "仍无法读取 %{count} 个视频" },
    proRevoked: "Pro 已失效。现在压缩视频时不再应用修剪等 Pro 设置。",
    runLimited: "免费版每批最多压缩 %{limit} 个视频。",
    shareFailed: {
      output_missing: "压缩后的视频已不在此手机上。请重新压缩后再分享。",
      share_failed: "无法分享此视频。请重试。",
    },
    storageWriteFailed: "无法保存你的最新更改。请释放手机上的部分空间。",
  },

  notifications: {
    channelProgress: "压缩进度",
    channelResults: "批次完成",
    progressTitle: "正在压缩视频",
    progressMessage: "已完成 %{finishedCount}/%{totalCount}",
    finishedTitle: "压缩已结束",
    doneCount: { other: "%{count} 个已完成" },
    failedCount: { other: "%{count} 个失败" },
    cancelledCount: { other: "%{count} 个已取消" },
    separator: "，",
  },

  presets: {
    title: "我的预设",
    names: {
      socialChat: "社交聊天",
      messaging: "即时通讯",
      email: "电子邮件",
      photoSharing: "图片社区",
      spaceSaving: "节省空间",
      hdArchive: "高清存档",
    },
    descriptions: {
      socialChat: "体积小，发送快",
      messaging: "小于 %{size}",
      email: "小于 %{size}",
      photoSharing: "清晰 1080p",
      spaceSaving: "体积最小 · %{codec}",
      hdArchive: "画质最佳 · %{codec}",
    },
    summary: {
      custom: "自定义",
      originalResolution: "原始分辨率",
      autoResolution: "自动缩小",
      maxShortEdge: "最高 %{shortEdge}p",
      maxFrameSize: "最高 %{frameSize}",
      targetSize: "小于 %{size}",
      bitrate: "%{bitrate} kbps",
      trimmed: "已修剪",
      rotated: "旋转 %{degrees}°",
      colorAdjusted: "已调色",
      audioRemoved: "无音频",
    },
    hint: "轻点预设即可使用。",
    inUse: "使用中",
    empty: {
      title: "还没有预设",
      message: "在“压缩设置”中调整好后，选择“存为预设”，下次即可一键使用。",
      freeMessage: "升级 Pro 后可保存自己的设置，下次一键使用。",
      action: "打开压缩设置",
    },
    locked: {
      title: "使用你的预设需要 Pro",
      message: "它们会保留在这里，恢复 Pro 后即可使用。",
    },
    nameDialog: {
      saveTitle: "存为预设",
      renameTitle: "重命名预设",
      field: "预设名称",
      length: "%{length}/%{max}",
      save: "保存",
      issues: {
        empty: "请输入名称。",
        tooLong: "请勿超过 %{max} 个字符。",
        duplicate: "已有同名预设。",
      },
    },
    renameLabel: "重命名 %{name}",
    deleteLabel: "删除 %{name}",
    deleteDialog: {
      title: "要删除“%{name}”吗？",
      message: "此操作无法撤销。你的视频和当前设置不受影响。",
      confirm: "删除",
    },
  },

  results: {
    title: "结果",
    newBatch: "新建批次",
    ring: {
      label: "已节省",
      smaller: "减小 %{percent}",
      noSaving: "没有视频变小",
      nothingCompressed: "未压缩任何视频",
    },
    counts: {
      done: "已完成",
      failed: "失败",
      cancelled: "已取消",
      label: "%{state}：%{total}",
    },
    saveAll: "全部保存到“照片”",
    saving: "正在保存 %{position}/%{totalCount}",
    savingProgressLabel: "保存进度",
    saved: { other: "已将 %{count} 个视频保存到“照片”" },
    partlySaved: "已保存 %{savedCount} 个，共 %{totalCount} 个",
    showMoreFailures: "显示更多",
    skipped: {
      title: { other: "%{count} 个视频没有变小" },
      message: { other: "请保留原视频。“全部保存到‘照片’”会跳过此类视频。" },
    },
    originalsUntouched: "原视频不受影响。",
    deleteOriginals: {
      other:
        "若要释放空间，请删除已保存到“照片”的 %{count} 个视频所对应的原视频。",
    },
    keepTrimmedOriginals:
      "修剪后的副本只包含部分内容。如需其余内容，请保留原视频。",
    retryFailed: "重试失败项",
    backToList: "返回列表",
  },

  settings: {
    title: "设置",
    getPro: "获取 Slimreel Pro",
    getProDescription: "不限数量、4K、修剪和调色",
    proDescription: "已永久解锁，感谢支持！",
    general: "通用",
    language: "语言",
    systemLanguage: "跟随系统",
    notifications: "通知",
    notificationStatus: {
      granted: "已允许",
      denied: "已关闭",
      undetermined: "未设置",
    },
    notificationDescription: {
      granted: "批次完成时通知你",
      denied: "请在手机设置中开启",
      undetermined: "轻点即可在批次完成时收到通知",
    },
    storage: "存储空间",
    deleteOutputs: "保存后删除副本",
    deleteOutputsDescription: "保存到“照片”后，删除应用内的副本",
    about: "关于",
    version: "版本",
    privacy: "隐私",
    privacyDescription: "无需账户，没有广告，不收集数据",
    privacyFacts: {
      onDevice: {
        title: "视频只留在你的手机上",
        description: "Slimreel 在本机压缩视频，不上传任何内容。",
      },
      noTracking: {
        title: "不收集任何数据",
        description: "没有账户、跟踪或广告。Pro 的购买由应用商店处理。",
      },
      originals: {
        title: "绝不更改原视频",
        description: "Slimreel 只处理所选视频的副本。",
      },
      location: {
        title: "位置信息由你决定",
        description:
          "只有在“压缩设置”中开启“保留位置信息”，压缩后的视频才会保留位置信息。",
      },
    },
  },

  states: {
    loading: "加载中",
    ready: "就绪",
    queued: "排队中",
    compressing: "压缩中",
    done: "已完成",
    failed: "失败",
    cancelled: "已取消",
  },

  stats: {
    title: "统计",
    savedLabel: "累计节省空间",
    savedCaption: "与原文件相比",
    emptyCaption: "压缩视频后，节省的空间会显示在这里",
    videoCountLabel: { other: "已压缩视频" },
    averageLabel: "平均每个节省",
    storageLabel: "此手机",
    storageFree: "可用 %{free}，共 %{total}",
    reset: "重置",
    resetTitle: "要重置统计吗？",
    resetMessage: "累计数据将清零。你的视频不受影响。",
  },

  units: {
    kilobytes: "%{value} KB",
    megabytes: "%{value} MB",
    gigabytes: "%{value} GB",
    terabytes: "%{value} TB",
    percent: "%{value}%",
    ratio: "%{value}:1",
    frameSize: "%{width}×%{height}",
    secondsLeft: "剩余 %{seconds} 秒",
    minutesLeft: "剩余约 %{minutes} 分钟",
    hoursLeft: "剩余约 %{hours} 小时",
    hoursAndMinutesLeft: "剩余约 %{hours} 小时 %{minutes} 分钟",
  },

  upgrade: {
    title: "Slimreel Pro",
    subtitle: "一次购买，永久使用。",
    benefits: {
      batch: { title: "批量不限数量", description: "想添加多少视频都可以" },
      concurrency: {
        title: "最多同时压缩 4 个",
        description: "更快完成大批量任务",
      },
      resolution: { title: "4K 输出", description: "保留每一个像素" },
      editing: { title: "修剪、旋转和调色", description: "压缩时一并完成" },
      presets: { title: "你的专属预设", description: "还可设置音频采样率" },
      future: { title: "未来的 Pro 功能", description: "无需额外付费" },
    },
    loadingPrice: "正在获取价格…",
    buy: "购买 · %{price}",
    restore: "恢复购买",
    restoreHint: "如果你之前购买过，将解锁 Pro",
    processing: "正在等待商店响应…",
    tryAgain: "重试",
    continue: "继续",
    pending: { title: "购买待处理", message: "付款获批后，Pro 会自动解锁。" },
    error: {
      title: "无法连接商店，请稍后再试",
      message: "请检查网络连接后重试。",
    },
    nothingToRestore: {
      title: "没有可恢复的购买",
      message: "请使用购买 Pro 时的账户登录商店。",
    },
    success: { title: "Pro 已解锁", message: "感谢支持！以下功能可永久使用。" },
    alreadyPro: {
      title: "你已拥有 Slimreel Pro",
      message: "以下功能可永久使用。",
    },
  },
};
