import type { Catalog } from "../catalog";

/** Spanish, model-written. It addresses the user as "tú". */
export const es: Catalog<"one"> = {
  common: {
    appName: "Slimreel",
    back: "Atrás",
    cancel: "Cancelar",
    close: "Cerrar",
    dismiss: "Descartar",
    goPro: "Hazte Pro",
    notNow: "Ahora no",
    openSettings: "Abrir Ajustes",
    pro: "Pro",
    requiresPro: "Requiere Pro",
    retry: "Reintentar",
    separator: "\u00a0· ",
  },

  configure: {
    title: "Configurar",
    apply: "Aplicar",
    saveAsPreset: "Crear preajuste",
    presets: "Preajustes",
    done: "OK",
    original: "Original",
    lockedControl: "%{name}, requiere Pro",
    kbps: "%{value} kbps",
    codec: {
      label: "Códec",
      hint: "H.264 se reproduce en todas partes. H.265 crea archivos más pequeños.",
      unavailable:
        "Este teléfono no puede crear vídeos H.265, así que se usa H.264.",
    },
    resolution: {
      label: "Resolución",
      modes: { original: "Original", auto: "Reducida", custom: "A medida" },
      hints: {
        original: "Los vídeos conservan su ancho y su alto.",
        auto: "Reduce el tamaño a la mitad hasta que quepa en 1280×720.",
        custom: "Los vídeos se ajustan a este tamaño, sin recortar la imagen.",
      },
      times: "×",
      needsPro: "Más de %{frameSize} requiere Pro",
      largest: "El tamaño máximo es %{frameSize}.",
      result: "Resultado: %{frameSizes}",
    },
    advanced: { label: "Avanzado", summary: "Tasa de bits, fps, audio" },
    size: {
      label: "Tamaño del archivo",
      modes: {
        automatic: "Auto",
        bitrate: "Tasa de bits",
        targetSize: "Objetivo",
      },
      quality: "Calidad",
      qualityLevels: { low: "Baja", standard: "Estándar", high: "Alta" },
      videoBitrate: "Tasa de bits de vídeo ≈ %{bitrate} kbps",
      videoBitrateRange: "Tasa de bits de vídeo ≈ %{min}–%{max} kbps",
      allowDownscale: "Bajar la resolución si hace falta",
      allowDownscaleHint: "Se ve mejor con un objetivo ajustado.",
      twoPass: "Codificación en dos pasadas",
      twoPassHint:
        "Comprueba el resultado y vuelve a comprimir si el tamaño se desvía. Puede tardar el doble.",
    },
    frameRate: {
      label: "Fotogramas por segundo",
      hint: "Los vídeos que tienen menos conservan los suyos.",
    },
    audio: {
      label: "Audio",
      remove: "Quitar el audio",
      bitrate: "Tasa de bits de audio",
      sampleRate: "Frecuencia de muestreo",
      kilohertz: "%{value} kHz",
    },
    privacy: {
      label: "Privacidad",
      keepLocation: "Conservar ubicación",
      keepLocationHint: "Quien reciba el vídeo podrá ver dónde se grabó.",
    },
    trim: {
      label: "Recorte",
      hint: "Deja ambos campos vacíos para conservar todo el vídeo.",
    },
    rotation: { label: "Rotación", degrees: "%{value}°" },
    color: {
      label: "Color",
      reset: "Restablecer",
      resetLabel: "Restablecer el color",
      brightness: "Brillo",
      contrast: "Contraste",
      saturation: "Saturación",
    },
    preview: {
      label: "Vista previa",
      description: "Vista previa de la rotación y el color",
    },
    fieldNames: {
      width: "Ancho",
      height: "Alto",
      bitrateKbps: "Tasa de bits en kbps",
      targetSizeMB: "Tamaño objetivo en MB",
      trimStart: "Inicio del recorte en segundos",
      trimEnd: "Fin del recorte en segundos",
    },
    fieldUnits: {
      width: "ancho",
      height: "alto",
      bitrateKbps: "kbps",
      targetSizeMB: "MB por vídeo",
      trimStart: "inicio, s",
      trimEnd: "fin, s",
    },
    fieldIssues: {
      empty: "Introduce un número.",
      notNumber: "Usa solo cifras, sin letras ni signos.",
      notInteger: "Introduce un número entero.",
      belowMinimum: "Introduce %{min} o más.",
      aboveMaximum: "Introduce %{max} o menos.",
      notAfterStart: "El fin debe ser posterior al inicio.",
    },
    readAs: "Se interpreta como %{value}",
    problems: {
      targetTooSmall: "Objetivo demasiado bajo",
      targetTooSmallMessage: {
        one: "%{names} necesita al menos %{minimum} MB.",
        other:
          "Hacen falta %{minimum} MB para que quepa cada uno de estos vídeos: %{names}",
      },
      useMinimum: "Usar %{minimum} MB",
      outsideTrim: "Fuera del recorte",
      outsideTrimMessage: {
        one: "%{names} termina antes de que empiece el recorte, así que no se puede comprimir.",
        other:
          "Estos vídeos terminan antes de que empiece el recorte, así que no se pueden comprimir: %{names}",
      },
      alreadySmall: {
        one: "Puede que %{count} vídeo apenas se reduzca con esta configuración.",
        other:
          "Puede que %{count} vídeos apenas se reduzcan con esta configuración.",
      },
    },
    list: {
      separator: ", ",
      withMore: {
        one: "%{items} y %{count} más",
        other: "%{items} y %{count} más",
      },
    },
    footer: {
      empty: "Añade vídeos para ver su nuevo tamaño.",
      source: {
        one: "%{count} vídeo · %{size}",
        other: "%{count} vídeos · %{size}",
      },
      estimate: "≈ %{size} después",
      limit: "%{size} como máximo",
      invalidField: "Revisa este campo: %{name}",
      targetTooSmall: {
        one: "Objetivo demasiado bajo para %{count} vídeo",
        other: "Objetivo demasiado bajo para %{count} vídeos",
      },
      outsideTrim: {
        one: "%{count} vídeo termina antes del inicio del recorte",
        other: "%{count} vídeos terminan antes del inicio del recorte",
      },
    },
    discard: {
      title: "¿Descartar los cambios?",
      message: "Aún no has aplicado los cambios.",
      confirm: "Descartar",
      dismiss: "Seguir editando",
    },
    running: {
      title: "Compresión en curso",
      message: "Podrás cambiar la configuración cuando termine este lote.",
    },
  },

  detail: {
    title: "Vídeo",
    original: "Original",
    output: "Comprimido",
    planned: "Previsto",
    play: "Reproducir",
    pause: "Pausar",
    position: "Posición de reproducción",
    time: "%{position} / %{duration}",
    timeSpoken: "%{position} de %{duration}",
    fullscreen: {
      original: "Ver el original en pantalla completa",
      output: "Ver el vídeo comprimido en pantalla completa",
    },
    loadFailed: "No se puede cargar este vídeo",
    reloadHint: {
      original: "Vuelve a cargar el original",
      output: "Vuelve a cargar el vídeo comprimido",
    },
    loading: {
      title: "Leyendo el vídeo…",
      message: "Sus detalles aparecerán en un momento.",
    },
    placeholder: {
      notCompressed: {
        title: "Aún sin comprimir",
        message: "El resultado se reproducirá aquí.",
      },
      inQueue: {
        title: "En camino",
        message: "El resultado se reproducirá aquí.",
      },
      saved: {
        title: "Guardado en Fotos",
        message: "Se ha eliminado la copia de la app para liberar espacio.",
      },
      lost: {
        title: "Ya no está en este teléfono",
        message: "Vuelve a comprimirlo para recuperarlo.",
      },
    },
    ratio: "Relación",
    approximate: "≈ %{value}",
    result: {
      saving: "Espacio ahorrado",
      noSaving: "Sin ahorro: conserva el original",
      noSavingMessage: "La copia comprimida no es más pequeña que el original.",
    },
    estimate: {
      saving: "Ahorro previsto",
      noSaving: "No se prevé ahorro",
      noSavingMessage: "Prueba un preajuste más ligero en Configurar.",
    },
    metadata: {
      dateKept: "Fecha conservada",
      dateLost: "Fecha no conservada",
      locationKept: "Ubicación conservada",
      locationRemoved: "Ubicación eliminada",
      hdrKept: "HDR conservado",
      hdrConverted: "HDR convertido a color estándar",
    },
    previousOutputKept:
      "Abajo se muestra el resultado anterior a este intento.",
    waiting: "Esperando su turno",
    secondPass: "Segunda pasada",
    compress: "Comprimir",
    compressAgain: "Recomprimir",
    share: "Compartir",
    save: "Guardar en Fotos",
    saving: "Guardando…",
    saved: "Guardado en Fotos",
    saveFailed: "No se ha guardado",
    removedTitle: "Este vídeo ya no está en la lista",
    removedMessage: "Tu original sigue intacto.",
  },

  errors: {
    video: {
      unreadable_file: {
        title: "Archivo ilegible",
        hint: "Este archivo está dañado o no es un vídeo. Quítalo o añade otra copia.",
      },
      unsupported_format: {
        title: "Formato no compatible",
        hint: "Este teléfono no puede convertir este vídeo. Prueba con H.264 o una resolución menor.",
      },
      not_enough_storage: {
        title: "Espacio insuficiente",
        hint: "Libera espacio en este teléfono y vuelve a intentarlo.",
      },
      outside_trim_range: {
        title: "Fuera del recorte",
        hint: "Este vídeo termina antes de que empiece el recorte. Elige un inicio anterior en Configurar y vuelve a intentarlo.",
      },
      target_too_small: {
        title: "Objetivo demasiado bajo",
        hint: "Este vídeo es demasiado largo para ese tamaño. Aumenta el tamaño objetivo en Configurar y vuelve a intentarlo.",
      },
      target_size_exceeded: {
        title: "No se ha alcanzado el tamaño objetivo",
        hint: "Aumenta el tamaño objetivo o baja la resolución en Configurar y vuelve a intentarlo.",
      },
      interrupted: {
        title: "Interrumpido",
        hint: "Slimreel se cerró antes de terminar este vídeo. Vuelve a intentarlo para comprimirlo.",
      },
      source_missing: {
        title: "El vídeo ya no está disponible",
        hint: "El teléfono ha borrado la copia que tenía Slimreel. Vuelve a añadir el vídeo.",
      },
      encoder_stalled: {
        title: "Compresión bloqueada",
        hint: "Cierra otras apps que usen vídeo o la cámara y vuelve a intentarlo.",
      },
      invalid_output: {
        title: "Resultado dañado",
        hint: "La copia comprimida no ha superado la comprobación. Vuelve a intentarlo o prueba otra configuración.",
      },
      encoder_failed: {
        title: "Error de compresión",
        hint: "Vuelve a intentarlo. Si falla otra vez, prueba con H.264 o una resolución menor.",
      },
    },
    picker: {
      access_denied:
        "Slimreel necesita acceder a tus fotos para añadir los vídeos que elijas. Puedes permitirlo en Ajustes.",
      not_enough_storage:
        "No hay espacio para añadir estos vídeos. Libera espacio y vuelve a intentarlo.",
      download_failed:
        "No se ha podido descargar un vídeo. Comprueba tu conexión y vuelve a intentarlo.",
      picker_failed: "No se han podido añadir los vídeos. Vuelve a intentarlo.",
    },
    save: {
      access_denied:
        "Slimreel necesita tu permiso para añadir vídeos a Fotos. Puedes concederlo en Ajustes.",
      not_enough_storage:
        "No hay espacio para guardar este vídeo. Libera espacio y vuelve a intentarlo.",
      output_missing:
        "La copia comprimida ya no está en este teléfono. Vuelve a comprimir el vídeo para guardarlo.",
      save_failed:
        "Fotos no ha podido guardar este vídeo. Vuelve a intentarlo.",
    },
    accessDeniedTitle: "Permite el acceso a Fotos",
    unexpected: {
      title: "Algo ha ido mal",
      message: "Tu lista y tus vídeos originales están a salvo.",
      action: "Reintentar",
    },
  },

  home: {
    openStats: "Estadísticas",
    openSettings: "Ajustes",
    actions: {
      add: "Añadir",
      configure: "Configurar",
      compress: "Comprimir",
      compressAgain: "Recomprimir",
      resume: "Reanudar",
      results: "Resultados",
      cancelAll: "Cancelar todo",
    },
    empty: {
      title: "Añade vídeos para empezar",
      message:
        "Reduce varios a la vez para liberar espacio o enviarlos por chat o correo.",
      photos: "Elegir de Fotos",
      files: "Explorar Archivos",
      privacy: "Tus vídeos nunca salen de este teléfono",
    },
    addMenu: {
      title: "Añadir vídeos",
      photos: { title: "Fotos", description: "Tu fototeca" },
      files: { title: "Archivos", description: "Este teléfono y la nube" },
    },
    importing: {
      title: "Añadiendo vídeos…",
      message: "Los vídeos grandes pueden tardar un poco.",
    },
    fullList: {
      title: "Tu lista está llena",
      message:
        "El plan gratuito admite %{limit} vídeos. Quita vídeos, empieza un lote nuevo o hazte Pro para no tener límite.",
      messageWhileRunning:
        "El plan gratuito admite %{limit} vídeos. Espera a que termine este lote o hazte Pro para no tener límite.",
      newBatch: "Nuevo lote",
    },
    interrupted: {
      title: "Compresión interrumpida",
      message: {
        one: "Slimreel se cerró con %{count} vídeo pendiente. Toca Reanudar para terminarlo.",
        other:
          "Slimreel se cerró con %{count} vídeos pendientes. Toca Reanudar para terminarlos.",
      },
    },
    summary: {
      videoCount: { one: "%{count} vídeo", other: "%{count} vídeos" },
      videoCountOfLimit: "%{videoCount} de %{limit} vídeos",
      approximateSize: "≈ %{size}",
      smaller: "%{percent} menos",
      approximatelySmaller: "≈ %{percent} menos",
      sizesLabel: "De %{before} a %{after}",
      approximateSizesLabel: "De %{before} a unos %{after}",
      estimating: "Estimando tamaños…",
      noEstimate: "Sin estimación",
      hevcUnavailable: "Este teléfono no puede crear H.265, así que usa H.264.",
      seeResults: "Ver resultados",
    },
    run: {
      title: "Comprimiendo · %{doneCount} de %{totalCount}",
      preparing: "Preparando…",
      progressLabel: "Progreso del lote",
      savedSoFar: "Ahorro actual: %{size}",
      hints: {
        continuousWithNotification:
          "Puedes cambiar de app. Te avisaremos al terminar.",
        continuous: "Puedes cambiar de app. La compresión continúa.",
        bestEffort: "Si cambias de app, puede pausarse hasta que vuelvas.",
        foregroundOnly: "No salgas de Slimreel hasta que termine.",
      },
    },
    list: { title: "Vídeos", clear: "Vaciar" },
    row: {
      openHint: "Abre los detalles de este vídeo",
      cancel: "Cancelar %{name}",
      retry: "Reintentar %{name}",
      remove: "Quitar",
      estimate: "≈ %{size} después",
      estimateWithNewSettings: "≈ %{size} con la nueva configuración",
      alreadySmall: "Ya es pequeño",
      planHints: {
        outside_trim_range:
          "Este vídeo termina antes de que empiece el recorte. Elige un inicio anterior en Configurar.",
        target_too_small:
          "Este vídeo necesita al menos %{size}. Aumenta el tamaño objetivo en Configurar.",
      },
      progressLabel: "Progreso",
      secondPass: "Segunda pasada",
      finalPass: "Última pasada",
      bytesSaved: "%{size} menos",
      noSaving: "Sin ahorro: conserva el original",
      savedToPhotos: "Guardado en Fotos",
      outputLost: {
        title: "La copia comprimida ya no está",
        hint: "El teléfono la ha borrado para liberar espacio. Vuelve a intentarlo para crearla de nuevo.",
      },
      reencodeFailed: "No se ha podido recomprimir: %{cause}",
    },
    removeDialog: {
      title: "¿Quitar este vídeo?",
      message:
        "La copia comprimida de «%{name}» no está guardada en Fotos y se eliminará. Tu original sigue intacto.",
      confirm: "Quitar",
    },
    clearDialog: {
      clear: { title: "¿Vaciar la lista?", confirm: "Vaciar lista" },
      newBatch: {
        title: "¿Empezar un lote nuevo?",
        confirm: "Vaciar y empezar",
      },
      message: "La lista se vaciará. Tus originales siguen intactos.",
      unsavedMessage: {
        one: "%{count} vídeo comprimido no está guardado en Fotos y se eliminará. Tus originales siguen intactos.",
        other:
          "%{count} vídeos comprimidos no están guardados en Fotos y se eliminarán. Tus originales siguen intactos.",
      },
    },
  },

  notices: {
    duplicatesSkipped: {
      one: "%{count} ya está en la lista",
      other: "%{count} ya están en la lista",
    },
    batchLimitReached: {
      one: "El plan gratuito admite %{limit} vídeos, así que %{count} no se ha añadido.",
      other:
        "El plan gratuito admite %{limit} vídeos, así que %{count} no se han añadido.",
    },
    sourcesRestored: {
      one: "%{count} vídeo vuelve a estar disponible",
      other: "%{count} vídeos vuelven a estar disponibles",
    },
    stillUnreadable: {
      one: "%{count} vídeo sigue sin poder leerse",
      other: "%{count} vídeos siguen sin poder leerse",
    },
    proRevoked:
      "Pro ya no está activo. Los vídeos se comprimen ahora sin recorte ni otros ajustes Pro.",
    runLimited: "El plan gratuito comprime %{limit} vídeos por lote.",
    shareFailed: {
      output_missing:
        "La copia comprimida ya no está en este teléfono. Vuelve a comprimir el vídeo para compartirlo.",
      share_failed:
        "No se ha podido compartir este vídeo. Vuelve a intentarlo.",
    },
    storageWriteFailed:
      "No se han podido guardar tus últimos cambios. Libera espacio en este teléfono.",
  },

  notifications: {
    channelProgress: "Progreso de la compresión",
    channelResults: "Lotes terminados",
    progressTitle: "Comprimiendo vídeos",
    progressMessage: "Completados: %{finishedCount} de %{totalCount}",
    finishedTitle: "Compresión terminada",
    doneCount: { one: "%{count} completado", other: "%{count} completados" },
    failedCount: { one: "%{count} fallido", other: "%{count} fallidos" },
    cancelledCount: { one: "%{count} cancelado", other: "%{count} cancelados" },
    separator: ", ",
  },

  presets: {
    title: "Mis preajustes",
    names: {
      socialChat: "Chat social",
      messaging: "Mensajería",
      email: "Correo",
      photoSharing: "Redes de fotos",
      spaceSaving: "Ahorrar espacio",
      hdArchive: "Archivo HD",
    },
    descriptions: {
      socialChat: "Ligero y rápido",
      messaging: "Menos de %{size}",
      email: "Menos de %{size}",
      photoSharing: "1080p nítido",
      spaceSaving: "Mínimo · %{codec}",
      hdArchive: "Máx. calidad · %{codec}",
    },
    summary: {
      custom: "Personalizado",
      originalResolution: "resolución original",
      autoResolution: "resolución reducida",
      maxShortEdge: "hasta %{shortEdge}p",
      maxFrameSize: "hasta %{frameSize}",
      targetSize: "menos de %{size}",
      bitrate: "%{bitrate} kbps",
      trimmed: "recortado",
      rotated: "girado %{degrees}°",
      colorAdjusted: "color ajustado",
      audioRemoved: "sin audio",
    },
    hint: "Toca un preajuste para usarlo.",
    inUse: "En uso",
    empty: {
      title: "Aún no hay preajustes",
      message:
        "Elige tus opciones en Configurar y toca «Crear preajuste» para volver a usarlas con un toque.",
      freeMessage:
        "Con Pro puedes guardar tu propia configuración y volver a usarla con un toque.",
      action: "Abrir Configurar",
    },
    locked: {
      title: "Tus preajustes requieren Pro",
      message: "Seguirán aquí hasta que vuelvas a tener Pro.",
    },
    nameDialog: {
      saveTitle: "Crear preajuste",
      renameTitle: "Renombrar preajuste",
      field: "Nombre del preajuste",
      length: "%{length}/%{max}",
      save: "Guardar",
      issues: {
        empty: "Introduce un nombre.",
        tooLong: "Usa %{max} caracteres como máximo.",
        duplicate: "Ya tienes un preajuste con este nombre.",
      },
    },
    renameLabel: "Renombrar %{name}",
    deleteLabel: "Eliminar %{name}",
    deleteDialog: {
      title: "¿Eliminar «%{name}»?",
      message:
        "No se puede deshacer. Tus vídeos y la configuración actual no cambiarán.",
      confirm: "Eliminar",
    },
  },

  results: {
    title: "Resultados",
    newBatch: "Nuevo lote",
    ring: {
      label: "Has ahorrado",
      smaller: "%{percent} menos",
      noSaving: "No se ha reducido nada",
      nothingCompressed: "Ningún vídeo comprimido",
    },
    counts: {
      done: "Completados",
      failed: "Fallidos",
      cancelled: "Cancelados",
      label: "%{state}: %{total}",
    },
    saveAll: "Guardar todo en Fotos",
    saving: "Guardando %{position} de %{totalCount}",
    savingProgressLabel: "Progreso del guardado",
    saved: {
      one: "%{count} vídeo guardado en Fotos",
      other: "%{count} vídeos guardados en Fotos",
    },
    partlySaved: "Guardados: %{savedCount} de %{totalCount}",
    showMoreFailures: "Mostrar más",
    skipped: {
      title: {
        one: "%{count} vídeo no se ha reducido",
        other: "%{count} vídeos no se han reducido",
      },
      message: {
        one: "Conserva su original. «Guardar todo en Fotos» lo omite.",
        other: "Conserva sus originales. «Guardar todo en Fotos» los omite.",
      },
    },
    originalsUntouched: "Tus originales siguen intactos.",
    deleteOriginals: {
      one: "Para liberar el espacio, elimina el original de %{count} vídeo guardado en Fotos.",
      other:
        "Para liberar el espacio, elimina los originales de los %{count} vídeos guardados en Fotos.",
    },
    keepTrimmedOriginals:
      "Una copia recortada solo tiene parte del vídeo. Conserva el original si quieres el resto.",
    retryFailed: "Reintentar fallidos",
    backToList: "Volver a la lista",
  },

  settings: {
    title: "Ajustes",
    getPro: "Consigue Slimreel Pro",
    getProDescription: "Sin límites, 4K, recorte y color",
    proDescription: "Desbloqueado para siempre. ¡Gracias!",
    general: "General",
    language: "Idioma",
    systemLanguage: "Del sistema",
    notifications: "Notificaciones",
    notificationStatus: {
      granted: "Permitidas",
      denied: "Desactivadas",
      undetermined: "Sin activar",
    },
    notificationDescription: {
      granted: "Se envían al terminar un lote",
      denied: "Actívalas en los ajustes del teléfono",
      undetermined: "Toca para recibir un aviso al terminar un lote",
    },
    storage: "Almacenamiento",
    deleteOutputs: "Eliminar copias tras guardar",
    deleteOutputsDescription:
      "Elimina la copia de la app cuando ya está en Fotos",
    about: "Información",
    version: "Versión",
    privacy: "Privacidad",
    privacyDescription: "Sin cuenta, sin anuncios y sin recopilar datos",
    privacyFacts: {
      onDevice: {
        title: "Los vídeos se quedan en tu teléfono",
        description: "Slimreel los comprime aquí y no sube nada.",
      },
      noTracking: {
        title: "No se recopilan datos",
        description:
          "No hay cuenta, rastreo ni publicidad. Tu tienda de apps gestiona la compra de Pro.",
      },
      originals: {
        title: "Los originales nunca se modifican",
        description:
          "Slimreel trabaja con su propia copia de los vídeos que eliges.",
      },
      location: {
        title: "Tú decides sobre la ubicación",
        description:
          "Un vídeo comprimido solo conserva su ubicación si activas «Conservar ubicación» en Configurar.",
      },
    },
  },

  states: {
    loading: "Cargando",
    ready: "Listo",
    queued: "En cola",
    compressing: "En curso",
    done: "Hecho",
    failed: "Fallido",
    cancelled: "Cancelado",
  },

  stats: {
    title: "Estadísticas",
    savedLabel: "Espacio ahorrado en total",
    savedCaption: "En comparación con los archivos originales",
    emptyCaption: "Comprime un vídeo y verás aquí tu ahorro",
    videoCountLabel: { one: "Vídeo comprimido", other: "Vídeos comprimidos" },
    averageLabel: "Ahorro por vídeo",
    storageLabel: "Este teléfono",
    storageFree: "Libre: %{free} de %{total}",
    reset: "Restablecer",
    resetTitle: "¿Restablecer las estadísticas?",
    resetMessage: "Los totales volverán a cero. Tus vídeos no cambiarán.",
  },

  units: {
    kilobytes: "%{value} KB",
    megabytes: "%{value} MB",
    gigabytes: "%{value} GB",
    terabytes: "%{value} TB",
    percent: "%{value} %",
    ratio: "%{value}:1",
    frameSize: "%{width}×%{height}",
    secondsLeft: "termina en %{seconds} s",
    minutesLeft: "termina en ≈ %{minutes} min",
    hoursLeft: "termina en ≈ %{hours} h",
    hoursAndMinutesLeft: "termina en ≈ %{hours} h %{minutes} min",
  },

  upgrade: {
    title: "Slimreel Pro",
    subtitle: "Paga una vez. Tuyo para siempre.",
    benefits: {
      batch: {
        title: "Lotes sin límite",
        description: "Añade todos los vídeos que quieras",
      },
      concurrency: {
        title: "Hasta 4 a la vez",
        description: "Termina antes los lotes grandes",
      },
      resolution: { title: "Vídeos en 4K", description: "Conserva cada píxel" },
      editing: {
        title: "Recorte, rotación y color",
        description: "Todo en la misma pasada",
      },
      presets: {
        title: "Tus propios preajustes",
        description: "Incluida la frecuencia de muestreo del audio",
      },
      future: {
        title: "Futuras funciones Pro",
        description: "Incluidas sin coste adicional",
      },
    },
    loadingPrice: "Obteniendo el precio…",
    buy: "Comprar · %{price}",
    restore: "Restaurar compra",
    restoreHint: "Desbloquea Pro si ya lo compraste",
    processing: "Esperando a la tienda…",
    tryAgain: "Reintentar",
    continue: "Continuar",
    pending: {
      title: "Compra pendiente",
      message: "Pro se desbloqueará automáticamente cuando se apruebe el pago.",
    },
    error: {
      title: "Tienda no disponible, prueba más tarde",
      message: "Comprueba tu conexión y vuelve a intentarlo.",
    },
    nothingToRestore: {
      title: "Nada que restaurar",
      message:
        "Inicia sesión en la tienda con la cuenta con la que compraste Pro.",
    },
    success: {
      title: "Pro desbloqueado",
      message: "¡Gracias! Todo lo siguiente es tuyo para siempre.",
    },
    alreadyPro: {
      title: "Ya tienes Slimreel Pro",
      message: "Todo lo siguiente es tuyo para siempre.",
    },
  },
};
