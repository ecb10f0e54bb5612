import type { Catalog } from "../catalog";

/** Italian, model-written. It addresses the user as "tu". */
export const it: Catalog<"one"> = {
  common: {
    appName: "Slimreel",
    back: "Indietro",
    cancel: "Annulla",
    close: "Chiudi",
    dismiss: "Ignora",
    goPro: "Passa a Pro",
    notNow: "Non ora",
    openSettings: "Apri Impostazioni",
    pro: "Pro",
    requiresPro: "Richiede Pro",
    retry: "Riprova",
    separator: "\u00a0· ",
  },

  configure: {
    title: "Configura",
    apply: "Applica",
    saveAsPreset: "Salva preset",
    presets: "Preset",
    done: "Fine",
    original: "Originale",
    lockedControl: "%{name}, richiede Pro",
    kbps: "%{value} kbps",
    codec: {
      label: "Codec",
      hint: "H.264 si riproduce ovunque. H.265 crea file più leggeri.",
      unavailable:
        "Questo telefono non può creare video H.265, quindi viene usato H.264.",
    },
    resolution: {
      label: "Risoluzione",
      modes: { original: "Originale", auto: "Ridotta", custom: "Su misura" },
      hints: {
        original: "I video mantengono larghezza e altezza.",
        auto: "Dimezza le dimensioni finché non rientrano in 1280×720.",
        custom: "I video rientrano in queste dimensioni, senza ritagli.",
      },
      times: "×",
      needsPro: "Oltre %{frameSize} serve Pro",
      largest: "Il massimo è %{frameSize}.",
      result: "Risultato: %{frameSizes}",
    },
    advanced: { label: "Avanzate", summary: "Bitrate, fotogrammi, audio" },
    size: {
      label: "Dimensione del file",
      modes: {
        automatic: "Automatica",
        bitrate: "Bitrate",
        targetSize: "Limite",
      },
      quality: "Qualità",
      qualityLevels: { low: "Bassa", standard: "Standard", high: "Alta" },
      videoBitrate: "Bitrate video ≈ %{bitrate} kbps",
      videoBitrateRange: "Bitrate video ≈ %{min}–%{max} kbps",
      allowDownscale: "Riduci la risoluzione se serve",
      allowDownscaleHint: "L’immagine è più pulita con un limite basso.",
      twoPass: "Codifica in due passaggi",
      twoPassHint:
        "Controlla il risultato e ricomprime se la dimensione non è quella prevista. Può richiedere il doppio del tempo.",
    },
    frameRate: {
      label: "Fotogrammi al secondo",
      hint: "I video che ne hanno meno restano come sono.",
    },
    audio: {
      label: "Audio",
      remove: "Rimuovi l’audio",
      bitrate: "Bitrate audio",
      sampleRate: "Campionamento",
      kilohertz: "%{value} kHz",
    },
    privacy: {
      label: "Privacy",
      keepLocation: "Mantieni la posizione",
      keepLocationHint: "Chi riceve il video può vedere dove è stato girato.",
    },
    trim: {
      label: "Taglio",
      hint: "Lascia vuoti entrambi i campi per tenere tutto il video.",
    },
    rotation: { label: "Rotazione", degrees: "%{value}°" },
    color: {
      label: "Colore",
      reset: "Ripristina",
      resetLabel: "Ripristina il colore",
      brightness: "Luminosità",
      contrast: "Contrasto",
      saturation: "Saturazione",
    },
    preview: {
      label: "Anteprima",
      description: "Anteprima della rotazione e del colore",
    },
    fieldNames: {
      width: "Larghezza",
      height: "Altezza",
      bitrateKbps: "Bitrate in kbps",
      targetSizeMB: "Limite di dimensione in MB",
      trimStart: "Inizio del taglio in secondi",
      trimEnd: "Fine del taglio in secondi",
    },
    fieldUnits: {
      width: "largh.",
      height: "alt.",
      bitrateKbps: "kbps",
      targetSizeMB: "MB per video",
      trimStart: "inizio, s",
      trimEnd: "fine, s",
    },
    fieldIssues: {
      empty: "Inserisci un numero.",
      notNumber: "Usa solo cifre, senza lettere né segni.",
      notInteger: "Inserisci un numero intero.",
      belowMinimum: "Inserisci almeno %{min}.",
      aboveMaximum: "Inserisci al massimo %{max}.",
      notAfterStart: "La fine deve venire dopo l’inizio.",
    },
    readAs: "Interpretato come %{value}",
    problems: {
      targetTooSmall: "Limite troppo basso",
      targetTooSmallMessage: {
        one: "%{names} richiede almeno %{minimum} MB.",
        other:
          "Serve un limite di %{minimum} MB per far rientrare tutti questi video: %{names}",
      },
      useMinimum: "Usa %{minimum} MB",
      outsideTrim: "Fuori dal taglio",
      outsideTrimMessage: {
        one: "%{names} finisce prima dell’inizio del taglio, quindi non può essere compresso.",
        other:
          "Questi video finiscono prima dell’inizio del taglio, quindi non possono essere compressi: %{names}",
      },
      alreadySmall: {
        one: "%{count} video potrebbe ridursi di poco con queste opzioni.",
        other: "%{count} video potrebbero ridursi di poco con queste opzioni.",
      },
    },
    list: {
      separator: ", ",
      withMore: {
        one: "%{items} e %{count} altro",
        other: "%{items} e altri %{count}",
      },
    },
    footer: {
      empty: "Aggiungi dei video per vederne la nuova dimensione.",
      source: {
        one: "%{count} video · %{size}",
        other: "%{count} video · %{size}",
      },
      estimate: "≈ %{size} dopo",
      limit: "%{size} al massimo",
      invalidField: "Controlla questo campo: %{name}",
      targetTooSmall: {
        one: "Limite troppo basso per %{count} video",
        other: "Limite troppo basso per %{count} video",
      },
      outsideTrim: {
        one: "%{count} video finisce prima dell’inizio del taglio",
        other: "%{count} video finiscono prima dell’inizio del taglio",
      },
    },
    discard: {
      title: "Ignorare le modifiche?",
      message: "Le modifiche non sono ancora state applicate.",
      confirm: "Ignora",
      dismiss: "Continua a modificare",
    },
    running: {
      title: "Compressione in corso",
      message: "Potrai cambiare le opzioni al termine di questo gruppo.",
    },
  },

  detail: {
    title: "Video",
    original: "Originale",
    output: "Compresso",
    planned: "Previsto",
    play: "Riproduci",
    pause: "Pausa",
    position: "Posizione di riproduzione",
    time: "%{position} / %{duration}",
    timeSpoken: "%{position} di %{duration}",
    fullscreen: {
      original: "Mostra l’originale a tutto schermo",
      output: "Mostra il video compresso a tutto schermo",
    },
    loadFailed: "Impossibile caricare questo video",
    reloadHint: {
      original: "Ricarica l’originale",
      output: "Ricarica il video compresso",
    },
    loading: {
      title: "Lettura del video…",
      message: "I dettagli appariranno tra un attimo.",
    },
    placeholder: {
      notCompressed: {
        title: "Non ancora compresso",
        message: "Il risultato verrà riprodotto qui.",
      },
      inQueue: {
        title: "In arrivo",
        message: "Il risultato verrà riprodotto qui.",
      },
      saved: {
        title: "Salvato in Foto",
        message: "La copia dell’app è stata eliminata per liberare spazio.",
      },
      lost: {
        title: "Non è più su questo telefono",
        message: "Ricomprimilo per riaverlo.",
      },
    },
    ratio: "Rapporto",
    approximate: "≈ %{value}",
    result: {
      saving: "Spazio risparmiato",
      noSaving: "Nessun risparmio: tieni l’originale",
      noSavingMessage: "La copia compressa non è più leggera dell’originale.",
    },
    estimate: {
      saving: "Risparmio previsto",
      noSaving: "Nessun risparmio previsto",
      noSavingMessage: "Prova un preset più leggero in Configura.",
    },
    metadata: {
      dateKept: "Data mantenuta",
      dateLost: "Data non mantenuta",
      locationKept: "Posizione mantenuta",
      locationRemoved: "Posizione rimossa",
      hdrKept: "HDR mantenuto",
      hdrConverted: "HDR convertito in colori standard",
    },
    previousOutputKept:
      "Qui sotto trovi il risultato precedente a questo tentativo.",
    waiting: "In attesa del suo turno",
    secondPass: "Secondo passaggio",
    compress: "Comprimi",
    compressAgain: "Ricomprimi",
    share: "Condividi",
    save: "Salva in Foto",
    saving: "Salvataggio…",
    saved: "Salvato in Foto",
    saveFailed: "Non salvato",
    removedTitle: "Questo video non è più nell’elenco",
    removedMessage: "Il tuo originale è intatto.",
  },

  errors: {
    video: {
      unreadable_file: {
        title: "File illeggibile",
        hint: "Questo file è danneggiato o non è un video. Rimuovilo o aggiungi un’altra copia.",
      },
      unsupported_format: {
        title: "Formato non supportato",
        hint: "Questo telefono non può convertire il video. Prova H.264 o una risoluzione più bassa.",
      },
      not_enough_storage: {
        title: "Spazio insufficiente",
        hint: "Libera spazio su questo telefono e riprova.",
      },
      outside_trim_range: {
        title: "Fuori dal taglio",
        hint: "Questo video finisce prima dell’inizio del taglio. Anticipa l’inizio in Configura e riprova.",
      },
      target_too_small: {
        title: "Limite troppo basso",
        hint: "Questo video è troppo lungo per quella dimensione. Aumenta il limite in Configura e riprova.",
      },
      target_size_exceeded: {
        title: "Impossibile rispettare il limite",
        hint: "Aumenta il limite o riduci la risoluzione in Configura e riprova.",
      },
      interrupted: {
        title: "Interrotto",
        hint: "Slimreel è stato chiuso prima di completare questo video. Riprova per comprimerlo.",
      },
      source_missing: {
        title: "Video non più disponibile",
        hint: "Il telefono ha eliminato la copia usata da Slimreel. Aggiungi di nuovo il video.",
      },
      encoder_stalled: {
        title: "Compressione bloccata",
        hint: "Chiudi le altre app che usano i video o la fotocamera e riprova.",
      },
      invalid_output: {
        title: "Risultato danneggiato",
        hint: "La copia compressa non ha superato il controllo. Riprova o cambia le opzioni.",
      },
      encoder_failed: {
        title: "Compressione non riuscita",
        hint: "Riprova. Se non riesce ancora, prova H.264 o una risoluzione più bassa.",
      },
    },
    picker: {
      access_denied:
        "Slimreel deve accedere alle tue foto per aggiungere i video che scegli. Puoi consentirlo in Impostazioni.",
      not_enough_storage:
        "Spazio insufficiente per aggiungere questi video. Libera spazio e riprova.",
      download_failed:
        "Impossibile scaricare un video. Controlla la connessione e riprova.",
      picker_failed: "Impossibile aggiungere i video. Riprova.",
    },
    save: {
      access_denied:
        "Slimreel ha bisogno del tuo permesso per aggiungere video a Foto. Puoi concederlo in Impostazioni.",
      not_enough_storage:
        "Spazio insufficiente per salvare questo video. Libera spazio e riprova.",
      output_missing:
        "La copia compressa non è più su questo telefono. Ricomprimi il video per salvarlo.",
      save_failed: "Impossibile salvare questo video in Foto. Riprova.",
    },
    accessDeniedTitle: "Consenti l’accesso a Foto",
    unexpected: {
      title: "Si è verificato un errore",
      message: "Il tuo elenco e i video originali sono al sicuro.",
      action: "Riprova",
    },
  },

  home: {
    openStats: "Statistiche",
    openSettings: "Impostazioni",
    actions: {
      add: "Aggiungi",
      configure: "Configura",
      compress: "Comprimi",
      compressAgain: "Ricomprimi",
      resume: "Riprendi",
      results: "Risultati",
      cancelAll: "Annulla tutto",
    },
    empty: {
      title: "Aggiungi dei video per iniziare",
      message:
        "Riducine tanti insieme per liberare spazio o inviarli in chat o via email.",
      photos: "Scegli da Foto",
      files: "Sfoglia File",
      privacy: "I tuoi video non lasciano mai questo telefono",
    },
    addMenu: {
      title: "Aggiungi video",
      photos: { title: "Foto", description: "La tua libreria di foto" },
      files: { title: "File", description: "Questo telefono e il cloud" },
    },
    importing: {
      title: "Aggiunta dei video…",
      message: "I video grandi possono richiedere un po’ di tempo.",
    },
    fullList: {
      title: "L’elenco è pieno",
      message:
        "Il piano gratuito consente %{limit} video. Rimuovi dei video, inizia un nuovo gruppo o passa a Pro per non avere limiti.",
      messageWhileRunning:
        "Il piano gratuito consente %{limit} video. Attendi la fine di questo gruppo o passa a Pro per non avere limiti.",
      newBatch: "Nuovo gruppo",
    },
    interrupted: {
      title: "Compressione interrotta",
      message: {
        one: "Slimreel è stato chiuso con %{count} video in sospeso. Tocca Riprendi per completarlo.",
        other:
          "Slimreel è stato chiuso con %{count} video in sospeso. Tocca Riprendi per completarli.",
      },
    },
    summary: {
      videoCount: { one: "%{count} video", other: "%{count} video" },
      videoCountOfLimit: "%{videoCount} video su %{limit}",
      approximateSize: "≈ %{size}",
      smaller: "%{percent} in meno",
      approximatelySmaller: "≈ %{percent} in meno",
      sizesLabel: "Da %{before} a %{after}",
      approximateSizesLabel: "Da %{before} a circa %{after}",
      estimating: "Stima delle dimensioni…",
      noEstimate: "Nessuna stima",
      hevcUnavailable:
        "Questo telefono non può creare H.265, quindi usa H.264.",
      seeResults: "Vedi risultati",
    },
    run: {
      title: "Compressione · %{doneCount} su %{totalCount}",
      preparing: "Preparazione…",
      progressLabel: "Avanzamento del gruppo",
      savedSoFar: "Già %{size} in meno",
      hints: {
        continuousWithNotification:
          "Puoi cambiare app. Ti avviseremo al termine.",
        continuous: "Puoi cambiare app. La compressione continua.",
        bestEffort: "Se cambi app, potrebbe fermarsi fino al tuo ritorno.",
        foregroundOnly: "Tieni Slimreel aperto fino al termine.",
      },
    },
    list: { title: "Video", clear: "Svuota" },
    row: {
      openHint: "Apre i dettagli di questo video",
      cancel: "Annulla %{name}",
      retry: "Riprova %{name}",
      remove: "Rimuovi",
      estimate: "≈ %{size} dopo",
      estimateWithNewSettings: "≈ %{size} con le nuove opzioni",
      alreadySmall: "Già leggero",
      planHints: {
        outside_trim_range:
          "Questo video finisce prima dell’inizio del taglio. Anticipa l’inizio in Configura.",
        target_too_small:
          "Questo video richiede almeno %{size}. Aumenta il limite in Configura.",
      },
      progressLabel: "Avanzamento",
      secondPass: "Secondo passaggio",
      finalPass: "Ultimo passaggio",
      bytesSaved: "%{size} in meno",
      noSaving: "Nessun risparmio: tieni l’originale",
      savedToPhotos: "Salvato in Foto",
      outputLost: {
        title: "La copia compressa non c’è più",
        hint: "Il telefono l’ha eliminata per liberare spazio. Riprova per ricrearla.",
      },
      reencodeFailed: "Impossibile ricomprimere: %{cause}",
    },
    removeDialog: {
      title: "Rimuovere questo video?",
      message:
        "La copia compressa di “%{name}” non è salvata in Foto e verrà eliminata. Il tuo originale è intatto.",
      confirm: "Rimuovi",
    },
    clearDialog: {
      clear: { title: "Svuotare l’elenco?", confirm: "Svuota elenco" },
      newBatch: {
        title: "Iniziare un nuovo gruppo?",
        confirm: "Svuota e inizia",
      },
      message: "L’elenco verrà svuotato. I tuoi originali sono intatti.",
      unsavedMessage: {
        one: "%{count} video compresso non è salvato in Foto e verrà eliminato. I tuoi originali sono intatti.",
        other:
          "%{count} video compressi non sono salvati in Foto e verranno eliminati. I tuoi originali sono intatti.",
      },
    },
  },

  notices: {
    duplicatesSkipped: {
      one: "%{count} già nell’elenco",
      other: "%{count} già nell’elenco",
    },
    batchLimitReached: {
      one: "Il piano gratuito consente %{limit} video, quindi %{count} non è stato aggiunto.",
      other:
        "Il piano gratuito consente %{limit} video, quindi %{count} non sono stati aggiunti.",
    },
    sourcesRestored: {
      one: "%{count} video è di nuovo disponibile",
      other: "%{count} video sono di nuovo disponibili",
    },
    stillUnreadable: {
      one: "%{count} video è ancora illeggibile",
      other: "%{count} video sono ancora illeggibili",
    },
    proRevoked:
      "Pro non è più attivo. Ora i video vengono compressi senza taglio né altre impostazioni Pro.",
    runLimited: "Il piano gratuito comprime %{limit} video per gruppo.",
    shareFailed: {
      output_missing:
        "La copia compressa non è più su questo telefono. Ricomprimi il video per condividerlo.",
      share_failed: "Impossibile condividere questo video. Riprova.",
    },
    storageWriteFailed:
      "Impossibile salvare le ultime modifiche. Libera spazio su questo telefono.",
  },

  notifications: {
    channelProgress: "Avanzamento della compressione",
    channelResults: "Gruppi completati",
    progressTitle: "Compressione dei video",
    progressMessage: "Completati: %{finishedCount} su %{totalCount}",
    finishedTitle: "Compressione terminata",
    doneCount: { one: "%{count} completato", other: "%{count} completati" },
    failedCount: {
      one: "%{count} non riuscito",
      other: "%{count} non riusciti",
    },
    cancelledCount: { one: "%{count} annullato", other: "%{count} annullati" },
    separator: ", ",
  },

  presets: {
    title: "I miei preset",
    names: {
      socialChat: "Chat social",
      messaging: "Messaggistica",
      email: "Email",
      photoSharing: "Social di foto",
      spaceSaving: "Salvaspazio",
      hdArchive: "Archivio HD",
    },
    descriptions: {
      socialChat: "Leggero e veloce",
      messaging: "Meno di %{size}",
      email: "Meno di %{size}",
      photoSharing: "1080p nitido",
      spaceSaving: "Minimo · %{codec}",
      hdArchive: "Qualità max · %{codec}",
    },
    summary: {
      custom: "Personalizzato",
      originalResolution: "risoluzione originale",
      autoResolution: "risoluzione ridotta",
      maxShortEdge: "fino a %{shortEdge}p",
      maxFrameSize: "fino a %{frameSize}",
      targetSize: "meno di %{size}",
      bitrate: "%{bitrate} kbps",
      trimmed: "tagliato",
      rotated: "ruotato di %{degrees}°",
      colorAdjusted: "colore regolato",
      audioRemoved: "senza audio",
    },
    hint: "Tocca un preset per usarlo.",
    inUse: "In uso",
    empty: {
      title: "Ancora nessun preset",
      message:
        "Scegli le opzioni in Configura, poi tocca “Salva preset” per riusarle con un tocco.",
      freeMessage:
        "Con Pro puoi salvare le tue opzioni e riusarle con un tocco.",
      action: "Apri Configura",
    },
    locked: {
      title: "I tuoi preset richiedono Pro",
      message: "Restano qui finché non avrai di nuovo Pro.",
    },
    nameDialog: {
      saveTitle: "Salva preset",
      renameTitle: "Rinomina preset",
      field: "Nome del preset",
      length: "%{length}/%{max}",
      save: "Salva",
      issues: {
        empty: "Inserisci un nome.",
        tooLong: "Usa al massimo %{max} caratteri.",
        duplicate: "Hai già un preset con questo nome.",
      },
    },
    renameLabel: "Rinomina %{name}",
    deleteLabel: "Elimina %{name}",
    deleteDialog: {
      title: "Eliminare “%{name}”?",
      message:
        "L’azione è irreversibile. I tuoi video e le opzioni attuali non cambiano.",
      confirm: "Elimina",
    },
  },

  results: {
    title: "Risultati",
    newBatch: "Nuovo gruppo",
    ring: {
      label: "Hai risparmiato",
      smaller: "%{percent} in meno",
      noSaving: "Nessuna riduzione",
      nothingCompressed: "Nessun video compresso",
    },
    counts: {
      done: "Completati",
      failed: "Non riusciti",
      cancelled: "Annullati",
      label: "%{state}: %{total}",
    },
    saveAll: "Salva tutto in Foto",
    saving: "Salvataggio: %{position} di %{totalCount}",
    savingProgressLabel: "Avanzamento del salvataggio",
    saved: {
      one: "%{count} video salvato in Foto",
      other: "%{count} video salvati in Foto",
    },
    partlySaved: "Salvati: %{savedCount} su %{totalCount}",
    showMoreFailures: "Mostra altro",
    skipped: {
      title: {
        one: "%{count} video non si è ridotto",
        other: "%{count} video non si sono ridotti",
      },
      message: {
        one: "Tieni l’originale. “Salva tutto in Foto” lo esclude.",
        other: "Tieni gli originali. “Salva tutto in Foto” li esclude.",
      },
    },
    originalsUntouched: "I tuoi originali sono intatti.",
    deleteOriginals: {
      one: "Per liberare lo spazio, elimina l’originale di %{count} video salvato in Foto.",
      other:
        "Per liberare lo spazio, elimina gli originali di %{count} video salvati in Foto.",
    },
    keepTrimmedOriginals:
      "Una copia tagliata contiene solo una parte del video. Tieni l’originale se vuoi conservare il resto.",
    retryFailed: "Riprova i non riusciti",
    backToList: "Torna all’elenco",
  },

  settings: {
    title: "Impostazioni",
    getPro: "Ottieni Slimreel Pro",
    getProDescription: "Nessun limite, 4K, taglio e colore",
    proDescription: "Sbloccato per sempre. Grazie!",
    general: "Generali",
    language: "Lingua",
    systemLanguage: "Di sistema",
    notifications: "Notifiche",
    notificationStatus: {
      granted: "Consentite",
      denied: "Disattivate",
      undetermined: "Da attivare",
    },
    notificationDescription: {
      granted: "Inviate al termine di un gruppo",
      denied: "Attivale nelle impostazioni del telefono",
      undetermined: "Tocca per ricevere un avviso al termine di un gruppo",
    },
    storage: "Spazio",
    deleteOutputs: "Elimina le copie dopo il salvataggio",
    deleteOutputsDescription:
      "Elimina la copia dell’app quando il video è in Foto",
    about: "Informazioni",
    version: "Versione",
    privacy: "Privacy",
    privacyDescription: "Niente account, pubblicità o raccolta di dati",
    privacyFacts: {
      onDevice: {
        title: "I video restano sul tuo telefono",
        description: "Slimreel li comprime qui e non carica nulla online.",
      },
      noTracking: {
        title: "Nessun dato viene raccolto",
        description:
          "Non ci sono account, tracciamento né pubblicità. L’acquisto di Pro è gestito dal tuo store.",
      },
      originals: {
        title: "Gli originali non vengono mai modificati",
        description:
          "Slimreel lavora su una propria copia dei video che scegli.",
      },
      location: {
        title: "Sulla posizione decidi tu",
        description:
          "Un video compresso conserva la posizione solo se attivi “Mantieni la posizione” in Configura.",
      },
    },
  },

  states: {
    loading: "Lettura",
    ready: "Pronto",
    queued: "In coda",
    compressing: "In corso",
    done: "Fatto",
    failed: "Errore",
    cancelled: "Annullato",
  },

  stats: {
    title: "Statistiche",
    savedLabel: "Spazio risparmiato in totale",
    savedCaption: "Rispetto ai file originali",
    emptyCaption: "Comprimi un video e vedrai qui il tuo risparmio",
    videoCountLabel: { one: "Video compresso", other: "Video compressi" },
    averageLabel: "Risparmio per video",
    storageLabel: "Questo telefono",
    storageFree: "Libero: %{free} su %{total}",
    reset: "Azzera",
    resetTitle: "Azzerare le statistiche?",
    resetMessage: "I totali tornano a zero. I tuoi video non cambiano.",
  },

  units: {
    kilobytes: "%{value} KB",
    megabytes: "%{value} MB",
    gigabytes: "%{value} GB",
    terabytes: "%{value} TB",
    percent: "%{value}%",
    ratio: "%{value}:1",
    frameSize: "%{width}×%{height}",
    secondsLeft: "ancora %{seconds} s",
    minutesLeft: "ancora ≈ %{minutes} min",
    hoursLeft: "ancora ≈ %{hours} h",
    hoursAndMinutesLeft: "ancora ≈ %{hours} h %{minutes} min",
  },

  upgrade: {
    title: "Slimreel Pro",
    subtitle: "Paghi una volta. È tuo per sempre.",
    benefits: {
      batch: {
        title: "Gruppi senza limiti",
        description: "Aggiungi tutti i video che vuoi",
      },
      concurrency: {
        title: "Fino a 4 alla volta",
        description: "Finisci prima i gruppi grandi",
      },
      resolution: { title: "Video in 4K", description: "Conserva ogni pixel" },
      editing: {
        title: "Taglio, rotazione e colore",
        description: "Tutto in un solo passaggio",
      },
      presets: {
        title: "I tuoi preset",
        description: "Incluso il campionamento audio",
      },
      future: {
        title: "Funzioni Pro future",
        description: "Incluse senza costi aggiuntivi",
      },
    },
    loadingPrice: "Caricamento del prezzo…",
    buy: "Acquista · %{price}",
    restore: "Ripristina acquisto",
    restoreHint: "Sblocca Pro se lo hai già acquistato",
    processing: "In attesa dello store…",
    tryAgain: "Riprova",
    continue: "Continua",
    pending: {
      title: "Acquisto in sospeso",
      message:
        "Pro si sbloccherà automaticamente quando il pagamento sarà approvato.",
    },
    error: {
      title: "Store non raggiungibile, riprova più tardi",
      message: "Controlla la connessione e riprova.",
    },
    nothingToRestore: {
      title: "Niente da ripristinare",
      message: "Accedi allo store con l’account con cui hai acquistato Pro.",
    },
    success: {
      title: "Pro è sbloccato",
      message: "Grazie! Tutto ciò che segue è tuo per sempre.",
    },
    alreadyPro: {
      title: "Hai Slimreel Pro",
      message: "Tutto ciò che segue è tuo per sempre.",
    },
  },
};
