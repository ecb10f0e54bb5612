import type { Catalog } from "../catalog";

/**
 * French, model-written. It addresses the user as "vous". The spaces before
 * units and two-part punctuation, and inside guillemets, are no-break (U+00A0).
 */
export const fr: Catalog<"one"> = {
  common: {
    appName: "Slimreel",
    back: "Retour",
    cancel: "Annuler",
    close: "Fermer",
    dismiss: "Ignorer",
    goPro: "Passer à Pro",
    notNow: "Plus tard",
    openSettings: "Ouvrir Réglages",
    pro: "Pro",
    requiresPro: "Nécessite Pro",
    retry: "Réessayer",
    separator: "\u00a0· ",
  },

  configure: {
    title: "Options",
    apply: "Appliquer",
    saveAsPreset: "Créer un préréglage",
    presets: "Préréglages",
    done: "OK",
    original: "D’origine",
    lockedControl: "%{name}, nécessite Pro",
    kbps: "%{value} kbit/s",
    codec: {
      label: "Codec",
      hint: "Le H.264 se lit partout. Le H.265 crée des fichiers plus légers.",
      unavailable:
        "Ce téléphone ne peut pas créer de vidéos H.265 : le H.264 est utilisé.",
    },
    resolution: {
      label: "Résolution",
      modes: { original: "D’origine", auto: "Réduite", custom: "Sur mesure" },
      hints: {
        original: "Les vidéos gardent leur largeur et leur hauteur.",
        auto: "Divise les dimensions par deux jusqu’à tenir dans 1280×720.",
        custom: "Les vidéos tiennent dans ces dimensions, sans recadrage.",
      },
      times: "×",
      needsPro: "Pro est requis au-delà de %{frameSize}",
      largest: "Le maximum est de %{frameSize}.",
      result: "Résultat : %{frameSizes}",
    },
    advanced: { label: "Avancé", summary: "Débit, images/s, audio" },
    size: {
      label: "Taille du fichier",
      modes: {
        automatic: "Auto",
        bitrate: "Débit",
        targetSize: "Taille cible",
      },
      quality: "Qualité",
      qualityLevels: { low: "Basse", standard: "Standard", high: "Haute" },
      videoBitrate: "Débit vidéo ≈ %{bitrate} kbit/s",
      videoBitrateRange: "Débit vidéo ≈ %{min}–%{max} kbit/s",
      allowDownscale: "Baisser la résolution si besoin",
      allowDownscaleHint: "L’image est plus propre si la cible est basse.",
      twoPass: "Encodage en deux passes",
      twoPassHint:
        "Vérifie le résultat et recompresse si la taille ne convient pas. Peut prendre deux fois plus de temps.",
    },
    frameRate: {
      label: "Images par seconde",
      hint: "Les vidéos qui en ont moins gardent leur cadence.",
    },
    audio: {
      label: "Audio",
      remove: "Supprimer l’audio",
      bitrate: "Débit audio",
      sampleRate: "Échantillonnage",
      kilohertz: "%{value} kHz",
    },
    privacy: {
      label: "Confidentialité",
      keepLocation: "Conserver le lieu",
      keepLocationHint:
        "Toute personne qui reçoit la vidéo peut voir où elle a été filmée.",
    },
    trim: {
      label: "Découpe",
      hint: "Laissez les deux champs vides pour garder toute la vidéo.",
    },
    rotation: { label: "Rotation", degrees: "%{value}°" },
    color: {
      label: "Couleur",
      reset: "Réinitialiser",
      resetLabel: "Réinitialiser la couleur",
      brightness: "Luminosité",
      contrast: "Contraste",
      saturation: "Saturation",
    },
    preview: {
      label: "Aperçu",
      description: "Aperçu de la rotation et de la couleur",
    },
    fieldNames: {
      width: "Largeur",
      height: "Hauteur",
      bitrateKbps: "Débit en kbit/s",
      targetSizeMB: "Taille cible en Mo",
      trimStart: "Début de la découpe en secondes",
      trimEnd: "Fin de la découpe en secondes",
    },
    fieldUnits: {
      width: "larg.",
      height: "haut.",
      bitrateKbps: "kbit/s",
      targetSizeMB: "Mo par vidéo",
      trimStart: "début, s",
      trimEnd: "fin, s",
    },
    fieldIssues: {
      empty: "Saisissez un nombre.",
      notNumber: "Utilisez uniquement des chiffres, sans lettres ni signes.",
      notInteger: "Saisissez un nombre entier.",
      belowMinimum: "Saisissez %{min} ou plus.",
      aboveMaximum: "Saisissez %{max} ou moins.",
      notAfterStart: "La fin doit venir après le début.",
    },
    readAs: "Interprété comme %{value}",
    problems: {
      targetTooSmall: "Taille cible trop petite",
      targetTooSmallMessage: {
        one: "%{names} nécessite au moins %{minimum} Mo.",
        other:
          "Il faut %{minimum} Mo pour que chacune de ces vidéos tienne : %{names}",
      },
      useMinimum: "Utiliser %{minimum} Mo",
      outsideTrim: "Hors de la découpe",
      outsideTrimMessage: {
        one: "%{names} se termine avant le début de la découpe et ne peut donc pas être compressée.",
        other:
          "Ces vidéos se terminent avant le début de la découpe et ne peuvent donc pas être compressées : %{names}",
      },
      alreadySmall: {
        one: "%{count} vidéo risque d’être peu allégée avec ces options.",
        other: "%{count} vidéos risquent d’être peu allégées avec ces options.",
      },
    },
    list: {
      separator: ", ",
      withMore: {
        one: "%{items} et %{count} autre",
        other: "%{items} et %{count} autres",
      },
    },
    footer: {
      empty: "Ajoutez des vidéos pour voir leur nouvelle taille.",
      source: {
        one: "%{count} vidéo · %{size}",
        other: "%{count} vidéos · %{size}",
      },
      estimate: "≈ %{size} après",
      limit: "%{size} au plus",
      invalidField: "Vérifiez ce champ : %{name}",
      targetTooSmall: {
        one: "Taille cible trop petite pour %{count} vidéo",
        other: "Taille cible trop petite pour %{count} vidéos",
      },
      outsideTrim: {
        one: "%{count} vidéo se termine avant le début de la découpe",
        other: "%{count} vidéos se terminent avant le début de la découpe",
      },
    },
    discard: {
      title: "Abandonner les modifications ?",
      message: "Vos modifications n’ont pas encore été appliquées.",
      confirm: "Abandonner",
      dismiss: "Continuer",
    },
    running: {
      title: "Compression en cours",
      message: "Vous pourrez modifier les options à la fin de ce lot.",
    },
  },

  detail: {
    title: "Vidéo",
    original: "Original",
    output: "Compressée",
    planned: "Prévision",
    play: "Lire",
    pause: "Pause",
    position: "Position de lecture",
    time: "%{position} / %{duration}",
    timeSpoken: "%{position} sur %{duration}",
    fullscreen: {
      original: "Afficher l’original en plein écran",
      output: "Afficher la vidéo compressée en plein écran",
    },
    loadFailed: "Impossible de charger cette vidéo",
    reloadHint: {
      original: "Recharge l’original",
      output: "Recharge la vidéo compressée",
    },
    loading: {
      title: "Analyse de la vidéo…",
      message: "Ses détails s’afficheront dans un instant.",
    },
    placeholder: {
      notCompressed: {
        title: "Pas encore compressée",
        message: "Le résultat sera lu ici.",
      },
      inQueue: { title: "En préparation", message: "Le résultat sera lu ici." },
      saved: {
        title: "Enregistrée dans Photos",
        message: "La copie de l’app a été supprimée pour libérer de l’espace.",
      },
      lost: {
        title: "Absente de ce téléphone",
        message: "Recompressez-la pour la retrouver.",
      },
    },
    ratio: "Taux",
    approximate: "≈ %{value}",
    result: {
      saving: "Espace gagné",
      noSaving: "Aucun gain, gardez l’original",
      noSavingMessage:
        "La copie compressée n’est pas plus légère que l’original.",
    },
    estimate: {
      saving: "Gain prévu",
      noSaving: "Aucun gain prévu",
      noSavingMessage: "Essayez un préréglage plus léger dans Options.",
    },
    metadata: {
      dateKept: "Date conservée",
      dateLost: "Date non conservée",
      locationKept: "Lieu conservé",
      locationRemoved: "Lieu supprimé",
      hdrKept: "HDR conservé",
      hdrConverted: "HDR converti en couleurs standard",
    },
    previousOutputKept: "Le résultat ci-dessous date d’avant cette tentative.",
    waiting: "En attente de son tour",
    secondPass: "Deuxième passe",
    compress: "Compresser",
    compressAgain: "Recompresser",
    share: "Partager",
    save: "Enregistrer dans Photos",
    saving: "Enregistrement…",
    saved: "Enregistrée dans Photos",
    saveFailed: "Non enregistrée",
    removedTitle: "Cette vidéo n’est plus dans la liste",
    removedMessage: "Votre original est intact.",
  },

  errors: {
    video: {
      unreadable_file: {
        title: "Fichier illisible",
        hint: "Ce fichier est endommagé ou n’est pas une vidéo. Retirez-le ou ajoutez une autre copie.",
      },
      unsupported_format: {
        title: "Format non pris en charge",
        hint: "Ce téléphone ne peut pas convertir cette vidéo. Essayez le H.264 ou une résolution plus basse.",
      },
      not_enough_storage: {
        title: "Espace insuffisant",
        hint: "Libérez de l’espace sur ce téléphone, puis réessayez.",
      },
      outside_trim_range: {
        title: "Hors de la découpe",
        hint: "Cette vidéo se termine avant le début de la découpe. Avancez ce début dans Options, puis réessayez.",
      },
      target_too_small: {
        title: "Taille cible trop petite",
        hint: "Cette vidéo est trop longue pour cette taille. Augmentez la taille cible dans Options, puis réessayez.",
      },
      target_size_exceeded: {
        title: "Taille cible non atteinte",
        hint: "Augmentez la taille cible ou baissez la résolution dans Options, puis réessayez.",
      },
      interrupted: {
        title: "Interrompue",
        hint: "Slimreel a été fermé avant d’avoir terminé cette vidéo. Réessayez pour la compresser.",
      },
      source_missing: {
        title: "Vidéo indisponible",
        hint: "Le téléphone a effacé la copie que Slimreel avait de cette vidéo. Ajoutez-la de nouveau.",
      },
      encoder_stalled: {
        title: "Compression bloquée",
        hint: "Fermez les autres apps qui utilisent la vidéo ou l’appareil photo, puis réessayez.",
      },
      invalid_output: {
        title: "Résultat endommagé",
        hint: "La vérification de la copie compressée a échoué. Réessayez ou changez d’options.",
      },
      encoder_failed: {
        title: "Échec de la compression",
        hint: "Réessayez. En cas de nouvel échec, essayez le H.264 ou une résolution plus basse.",
      },
    },
    picker: {
      access_denied:
        "Slimreel a besoin d’accéder à vos photos pour ajouter les vidéos que vous choisissez. Vous pouvez l’autoriser dans Réglages.",
      not_enough_storage:
        "Espace insuffisant pour ajouter ces vidéos. Libérez de l’espace et réessayez.",
      download_failed:
        "Une vidéo n’a pas pu être téléchargée. Vérifiez votre connexion et réessayez.",
      picker_failed: "Impossible d’ajouter les vidéos. Réessayez.",
    },
    save: {
      access_denied:
        "Slimreel a besoin de votre autorisation pour ajouter des vidéos à Photos. Vous pouvez l’accorder dans Réglages.",
      not_enough_storage:
        "Espace insuffisant pour enregistrer cette vidéo. Libérez de l’espace et réessayez.",
      output_missing:
        "La copie compressée n’est plus sur ce téléphone. Recompressez la vidéo pour l’enregistrer.",
      save_failed: "Photos n’a pas pu enregistrer cette vidéo. Réessayez.",
    },
    accessDeniedTitle: "Autoriser l’accès à Photos",
    unexpected: {
      title: "Une erreur s’est produite",
      message: "Votre liste et vos vidéos originales sont intactes.",
      action: "Réessayer",
    },
  },

  home: {
    openStats: "Statistiques",
    openSettings: "Réglages",
    actions: {
      add: "Ajouter",
      configure: "Options",
      compress: "Compresser",
      compressAgain: "Recompresser",
      resume: "Reprendre",
      results: "Résultats",
      cancelAll: "Tout annuler",
    },
    empty: {
      title: "Ajoutez des vidéos pour commencer",
      message:
        "Allégez-en plusieurs à la fois pour libérer de l’espace ou les envoyer par message ou e-mail.",
      photos: "Choisir dans Photos",
      files: "Parcourir Fichiers",
      privacy: "Vos vidéos ne quittent jamais ce téléphone",
    },
    addMenu: {
      title: "Ajouter des vidéos",
      photos: { title: "Photos", description: "Votre photothèque" },
      files: { title: "Fichiers", description: "Ce téléphone et le cloud" },
    },
    importing: {
      title: "Ajout des vidéos…",
      message: "Les vidéos lourdes peuvent prendre un moment.",
    },
    fullList: {
      title: "Votre liste est pleine",
      message:
        "La version gratuite accepte %{limit} vidéos. Retirez des vidéos, créez un nouveau lot ou passez à Pro pour lever la limite.",
      messageWhileRunning:
        "La version gratuite accepte %{limit} vidéos. Attendez la fin de ce lot ou passez à Pro pour lever la limite.",
      newBatch: "Nouveau lot",
    },
    interrupted: {
      title: "Compression interrompue",
      message: {
        one: "Slimreel a été fermé alors qu’il restait %{count} vidéo. Touchez Reprendre pour la terminer.",
        other:
          "Slimreel a été fermé alors qu’il restait %{count} vidéos. Touchez Reprendre pour les terminer.",
      },
    },
    summary: {
      videoCount: { one: "%{count} vidéo", other: "%{count} vidéos" },
      videoCountOfLimit: "Vidéos : %{videoCount} sur %{limit}",
      approximateSize: "≈ %{size}",
      smaller: "%{percent} de moins",
      approximatelySmaller: "≈ %{percent} de moins",
      sizesLabel: "De %{before} à %{after}",
      approximateSizesLabel: "De %{before} à environ %{after}",
      estimating: "Estimation des tailles…",
      noEstimate: "Aucune estimation",
      hevcUnavailable:
        "Ce téléphone ne peut pas créer de H.265 et utilise donc le H.264.",
      seeResults: "Voir les résultats",
    },
    run: {
      title: "Compression · %{doneCount} sur %{totalCount}",
      preparing: "Préparation…",
      progressLabel: "Progression du lot",
      savedSoFar: "Déjà %{size} de moins",
      hints: {
        continuousWithNotification:
          "Vous pouvez changer d’app. Nous vous préviendrons à la fin.",
        continuous: "Vous pouvez changer d’app. La compression continue.",
        bestEffort:
          "Si vous changez d’app, la compression peut s’arrêter jusqu’à votre retour.",
        foregroundOnly: "Gardez Slimreel ouvert jusqu’à la fin.",
      },
    },
    list: { title: "Vidéos", clear: "Vider" },
    row: {
      openHint: "Ouvre les détails de cette vidéo",
      cancel: "Annuler %{name}",
      retry: "Réessayer %{name}",
      remove: "Retirer",
      estimate: "≈ %{size} après",
      estimateWithNewSettings: "≈ %{size} avec les nouvelles options",
      alreadySmall: "Déjà légère",
      planHints: {
        outside_trim_range:
          "Cette vidéo se termine avant le début de la découpe. Avancez ce début dans Options.",
        target_too_small:
          "Cette vidéo nécessite au moins %{size}. Augmentez la taille cible dans Options.",
      },
      progressLabel: "Progression",
      secondPass: "Deuxième passe",
      finalPass: "Dernière passe",
      bytesSaved: "%{size} de moins",
      noSaving: "Aucun gain, gardez l’original",
      savedToPhotos: "Enregistrée dans Photos",
      outputLost: {
        title: "La copie compressée a disparu",
        hint: "Le téléphone l’a effacée pour libérer de l’espace. Réessayez pour la recréer.",
      },
      reencodeFailed: "Impossible de recompresser : %{cause}",
    },
    removeDialog: {
      title: "Retirer cette vidéo ?",
      message:
        "La copie compressée de « %{name} » n’est pas enregistrée dans Photos et sera supprimée. Votre original est intact.",
      confirm: "Retirer",
    },
    clearDialog: {
      clear: { title: "Vider la liste ?", confirm: "Vider la liste" },
      newBatch: { title: "Créer un nouveau lot ?", confirm: "Vider et créer" },
      message: "La liste sera vidée. Vos originaux sont intacts.",
      unsavedMessage: {
        one: "%{count} vidéo compressée n’est pas enregistrée dans Photos et sera supprimée. Vos originaux sont intacts.",
        other:
          "%{count} vidéos compressées ne sont pas enregistrées dans Photos et seront supprimées. Vos originaux sont intacts.",
      },
    },
  },

  notices: {
    duplicatesSkipped: {
      one: "%{count} déjà dans la liste",
      other: "%{count} déjà dans la liste",
    },
    batchLimitReached: {
      one: "La version gratuite accepte %{limit} vidéos : %{count} n’a pas été ajoutée.",
      other:
        "La version gratuite accepte %{limit} vidéos : %{count} n’ont pas été ajoutées.",
    },
    sourcesRestored: {
      one: "%{count} vidéo est de nouveau disponible",
      other: "%{count} vidéos sont de nouveau disponibles",
    },
    stillUnreadable: {
      one: "%{count} vidéo reste illisible",
      other: "%{count} vidéos restent illisibles",
    },
    proRevoked:
      "Pro n’est plus actif. Les vidéos sont désormais compressées sans découpe ni autres réglages Pro.",
    runLimited: "La version gratuite compresse %{limit} vidéos par lot.",
    shareFailed: {
      output_missing:
        "La copie compressée n’est plus sur ce téléphone. Recompressez la vidéo pour la partager.",
      share_failed: "Impossible de partager cette vidéo. Réessayez.",
    },
    storageWriteFailed:
      "Impossible d’enregistrer vos dernières modifications. Libérez de l’espace sur ce téléphone.",
  },

  notifications: {
    channelProgress: "Progression de la compression",
    channelResults: "Lots terminés",
    progressTitle: "Compression des vidéos",
    progressMessage: "Terminées : %{finishedCount} sur %{totalCount}",
    finishedTitle: "Compression terminée",
    doneCount: { one: "%{count} terminée", other: "%{count} terminées" },
    failedCount: { one: "%{count} échec", other: "%{count} échecs" },
    cancelledCount: { one: "%{count} annulée", other: "%{count} annulées" },
    separator: ", ",
  },

  presets: {
    title: "Mes préréglages",
    names: {
      socialChat: "Discussion",
      messaging: "Messagerie",
      email: "E-mail",
      photoSharing: "Réseau photo",
      spaceSaving: "Gain d’espace",
      hdArchive: "Archive HD",
    },
    descriptions: {
      socialChat: "Léger et rapide",
      messaging: "Moins de %{size}",
      email: "Moins de %{size}",
      photoSharing: "1080p net",
      spaceSaving: "Minimal · %{codec}",
      hdArchive: "Qualité max · %{codec}",
    },
    summary: {
      custom: "Personnalisé",
      originalResolution: "résolution d’origine",
      autoResolution: "résolution réduite",
      maxShortEdge: "jusqu’à %{shortEdge}p",
      maxFrameSize: "jusqu’à %{frameSize}",
      targetSize: "moins de %{size}",
      bitrate: "%{bitrate} kbit/s",
      trimmed: "découpe",
      rotated: "rotation de %{degrees}°",
      colorAdjusted: "couleur ajustée",
      audioRemoved: "sans audio",
    },
    hint: "Touchez un préréglage pour l’utiliser.",
    inUse: "Actif",
    empty: {
      title: "Aucun préréglage",
      message:
        "Faites vos choix dans Options, puis touchez « Créer un préréglage » pour les réutiliser d’un geste.",
      freeMessage:
        "Avec Pro, vous pouvez enregistrer vos propres options et les réutiliser d’un geste.",
      action: "Ouvrir Options",
    },
    locked: {
      title: "Vos préréglages nécessitent Pro",
      message: "Ils restent ici jusqu’à ce que vous ayez de nouveau Pro.",
    },
    nameDialog: {
      saveTitle: "Créer un préréglage",
      renameTitle: "Renommer le préréglage",
      field: "Nom du préréglage",
      length: "%{length}/%{max}",
      save: "Enregistrer",
      issues: {
        empty: "Saisissez un nom.",
        tooLong: "Utilisez %{max} caractères au plus.",
        duplicate: "Un de vos préréglages porte déjà ce nom.",
      },
    },
    renameLabel: "Renommer %{name}",
    deleteLabel: "Supprimer %{name}",
    deleteDialog: {
      title: "Supprimer « %{name} » ?",
      message:
        "Cette action est irréversible. Vos vidéos et vos options actuelles restent inchangées.",
      confirm: "Supprimer",
    },
  },

  results: {
    title: "Résultats",
    newBatch: "Nouveau lot",
    ring: {
      label: "Espace gagné",
      smaller: "%{percent} de moins",
      noSaving: "Aucun gain d’espace",
      nothingCompressed: "Aucune vidéo compressée",
    },
    counts: {
      done: "Terminées",
      failed: "Échecs",
      cancelled: "Annulées",
      label: "%{state} : %{total}",
    },
    saveAll: "Tout enregistrer dans Photos",
    saving: "Enregistrement : %{position} sur %{totalCount}",
    savingProgressLabel: "Progression de l’enregistrement",
    saved: {
      one: "%{count} vidéo enregistrée dans Photos",
      other: "%{count} vidéos enregistrées dans Photos",
    },
    partlySaved: "Enregistrées : %{savedCount} sur %{totalCount}",
    showMoreFailures: "Afficher plus",
    skipped: {
      title: {
        one: "%{count} vidéo n’a pas été allégée",
        other: "%{count} vidéos n’ont pas été allégées",
      },
      message: {
        one: "Gardez son original. « Tout enregistrer dans Photos » l’ignore.",
        other:
          "Gardez leurs originaux. « Tout enregistrer dans Photos » les ignore.",
      },
    },
    originalsUntouched: "Vos originaux sont intacts.",
    deleteOriginals: {
      one: "Pour libérer l’espace, supprimez l’original de %{count} vidéo enregistrée dans Photos.",
      other:
        "Pour libérer l’espace, supprimez les originaux des %{count} vidéos enregistrées dans Photos.",
    },
    keepTrimmedOriginals:
      "Une copie découpée ne contient qu’une partie de la vidéo. Gardez l’original pour conserver le reste.",
    retryFailed: "Relancer les échecs",
    backToList: "Retour à la liste",
  },

  settings: {
    title: "Réglages",
    getPro: "Obtenir Slimreel Pro",
    getProDescription: "Sans limite, 4K, découpe et couleur",
    proDescription: "Débloqué à vie. Merci !",
    general: "Général",
    language: "Langue",
    systemLanguage: "Celle du système",
    notifications: "Notifications",
    notificationStatus: {
      granted: "Autorisées",
      denied: "Désactivées",
      undetermined: "À activer",
    },
    notificationDescription: {
      granted: "Envoyées à la fin d’un lot",
      denied: "Activez-les dans les réglages du téléphone",
      undetermined: "Touchez pour recevoir une alerte à la fin d’un lot",
    },
    storage: "Stockage",
    deleteOutputs: "Supprimer les copies après l’enregistrement",
    deleteOutputsDescription:
      "Supprime la copie de l’app une fois la vidéo dans Photos",
    about: "À propos",
    version: "Version",
    privacy: "Confidentialité",
    privacyDescription: "Ni compte, ni publicité, ni collecte de données",
    privacyFacts: {
      onDevice: {
        title: "Vos vidéos restent sur votre téléphone",
        description: "Slimreel les compresse ici et n’envoie rien.",
      },
      noTracking: {
        title: "Aucune donnée n’est collectée",
        description:
          "Il n’y a ni compte, ni suivi, ni publicité. Votre boutique d’apps gère l’achat de Pro.",
      },
      originals: {
        title: "Les originaux ne sont jamais modifiés",
        description:
          "Slimreel travaille sur sa propre copie des vidéos que vous choisissez.",
      },
      location: {
        title: "Pour le lieu, c’est vous qui décidez",
        description:
          "Une vidéo compressée ne garde son lieu que si « Conserver le lieu » est activé dans Options.",
      },
    },
  },

  states: {
    loading: "Analyse",
    ready: "Prête",
    queued: "En attente",
    compressing: "En cours",
    done: "Terminée",
    failed: "Échec",
    cancelled: "Annulée",
  },

  stats: {
    title: "Statistiques",
    savedLabel: "Espace gagné au total",
    savedCaption: "Par rapport aux fichiers originaux",
    emptyCaption: "Compressez une vidéo pour voir vos gains ici",
    videoCountLabel: { one: "Vidéo compressée", other: "Vidéos compressées" },
    averageLabel: "Gain par vidéo",
    storageLabel: "Ce téléphone",
    storageFree: "Libre : %{free} sur %{total}",
    reset: "Réinitialiser",
    resetTitle: "Réinitialiser vos statistiques ?",
    resetMessage:
      "Les totaux reviennent à zéro. Vos vidéos restent inchangées.",
  },

  units: {
    kilobytes: "%{value} Ko",
    megabytes: "%{value} Mo",
    gigabytes: "%{value} Go",
    terabytes: "%{value} To",
    percent: "%{value} %",
    ratio: "%{value}:1",
    frameSize: "%{width}×%{height}",
    secondsLeft: "encore %{seconds} s",
    minutesLeft: "encore ≈ %{minutes} min",
    hoursLeft: "encore ≈ %{hours} h",
    hoursAndMinutesLeft: "encore ≈ %{hours} h %{minutes} min",
  },

  upgrade: {
    title: "Slimreel Pro",
    subtitle: "Un seul achat. À vous pour la vie.",
    benefits: {
      batch: {
        title: "Lots illimités",
        description: "Ajoutez autant de vidéos que vous voulez",
      },
      concurrency: {
        title: "Jusqu’à 4 à la fois",
        description: "Terminez plus vite les gros lots",
      },
      resolution: { title: "Export en 4K", description: "Gardez chaque pixel" },
      editing: {
        title: "Découpe, rotation et couleur",
        description: "Le tout en une seule passe",
      },
      presets: {
        title: "Vos propres préréglages",
        description: "Échantillonnage audio compris",
      },
      future: {
        title: "Futures fonctionnalités Pro",
        description: "Incluses sans supplément",
      },
    },
    loadingPrice: "Chargement du prix…",
    buy: "Acheter · %{price}",
    restore: "Restaurer l’achat",
    restoreHint: "Débloque Pro si vous l’avez déjà acheté",
    processing: "En attente de la boutique…",
    tryAgain: "Réessayer",
    continue: "Continuer",
    pending: {
      title: "Achat en attente",
      message:
        "Pro se débloquera automatiquement une fois le paiement approuvé.",
    },
    error: {
      title: "Boutique inaccessible, réessayez plus tard",
      message: "Vérifiez votre connexion et réessayez.",
    },
    nothingToRestore: {
      title: "Rien à restaurer",
      message:
        "Connectez-vous à la boutique avec le compte utilisé pour acheter Pro.",
    },
    success: {
      title: "Pro est débloqué",
      message: "Merci ! Tout ce qui suit est à vous pour la vie.",
    },
    alreadyPro: {
      title: "Vous avez Slimreel Pro",
      message: "Tout ce qui suit est à vous pour la vie.",
    },
  },
};
