import type { Catalog } from "../catalog";

/**
 * Romanian, model-written. It addresses the user as "tu". In the "other" form
 * (20 to 100, 120 to 200 and so on), "de" joins the count to its noun.
 */
export const ro: Catalog<"one" | "few"> = {
  common: {
    appName: "Slimreel",
    back: "Înapoi",
    cancel: "Anulează",
    close: "Închide",
    dismiss: "Închide mesajul",
    goPro: "Treci la Pro",
    notNow: "Nu acum",
    openSettings: "Deschide Setări",
    pro: "Pro",
    requiresPro: "Necesită Pro",
    retry: "Reîncearcă",
    separator: "\u00a0· ",
  },

  configure: {
    title: "Opțiuni",
    apply: "Aplică",
    saveAsPreset: "Creează presetare",
    presets: "Presetări",
    done: "Gata",
    original: "Originală",
    lockedControl: "%{name}, necesită Pro",
    kbps: "%{value} kbps",
    codec: {
      label: "Codec",
      hint: "H.264 se redă oriunde. H.265 creează fișiere mai mici.",
      unavailable:
        "Acest telefon nu poate crea videoclipuri H.265, așa că se folosește H.264.",
    },
    resolution: {
      label: "Rezoluție",
      modes: { original: "Originală", auto: "Redusă", custom: "La alegere" },
      hints: {
        original: "Videoclipurile își păstrează lățimea și înălțimea.",
        auto: "Înjumătățește dimensiunile până încap în 1280×720.",
        custom:
          "Videoclipurile se încadrează în aceste dimensiuni, fără decupare.",
      },
      times: "×",
      needsPro: "Peste %{frameSize} ai nevoie de Pro",
      largest: "Maximul este %{frameSize}.",
      result: "Rezultat: %{frameSizes}",
    },
    advanced: { label: "Avansat", summary: "Rată de biți, cadre, sunet" },
    size: {
      label: "Mărimea fișierului",
      modes: {
        automatic: "Automată",
        bitrate: "Rată de biți",
        targetSize: "Limită",
      },
      quality: "Calitate",
      qualityLevels: { low: "Scăzută", standard: "Standard", high: "Înaltă" },
      videoBitrate: "Rată de biți video ≈ %{bitrate} kbps",
      videoBitrateRange: "Rată de biți video ≈ %{min}–%{max} kbps",
      allowDownscale: "Redu rezoluția la nevoie",
      allowDownscaleHint: "Imaginea e mai curată la o limită mică.",
      twoPass: "Codare în două treceri",
      twoPassHint:
        "Verifică rezultatul și recomprimă dacă mărimea nu este cea dorită. Poate dura de două ori mai mult.",
    },
    frameRate: {
      label: "Cadre pe secundă",
      hint: "Videoclipurile cu mai puține rămân așa cum sunt.",
    },
    audio: {
      label: "Sunet",
      remove: "Elimină sunetul",
      bitrate: "Rată de biți audio",
      sampleRate: "Rată de eșantionare",
      kilohertz: "%{value} kHz",
    },
    privacy: {
      label: "Confidențialitate",
      keepLocation: "Păstrează locația",
      keepLocationHint:
        "Oricine primește videoclipul poate vedea unde a fost filmat.",
    },
    trim: {
      label: "Scurtare",
      hint: "Lasă ambele câmpuri goale ca să păstrezi tot videoclipul.",
    },
    rotation: { label: "Rotire", degrees: "%{value}°" },
    color: {
      label: "Culoare",
      reset: "Resetează",
      resetLabel: "Resetează culoarea",
      brightness: "Luminozitate",
      contrast: "Contrast",
      saturation: "Saturație",
    },
    preview: {
      label: "Previzualizare",
      description: "Previzualizarea rotirii și a culorii",
    },
    fieldNames: {
      width: "Lățime",
      height: "Înălțime",
      bitrateKbps: "Rată de biți în kbps",
      targetSizeMB: "Limită de mărime în MB",
      trimStart: "Începutul intervalului în secunde",
      trimEnd: "Sfârșitul intervalului în secunde",
    },
    fieldUnits: {
      width: "lățime",
      height: "înălțime",
      bitrateKbps: "kbps",
      targetSizeMB: "MB per videoclip",
      trimStart: "start, s",
      trimEnd: "final, s",
    },
    fieldIssues: {
      empty: "Introdu un număr.",
      notNumber: "Folosește doar cifre, fără litere sau semne.",
      notInteger: "Introdu un număr întreg.",
      belowMinimum: "Introdu cel puțin %{min}.",
      aboveMaximum: "Introdu cel mult %{max}.",
      notAfterStart: "Sfârșitul trebuie să fie după început.",
    },
    readAs: "Interpretat ca %{value}",
    problems: {
      targetTooSmall: "Limită prea mică",
      targetTooSmallMessage: {
        one: "%{names} necesită cel puțin %{minimum} MB.",
        few: "Este nevoie de o limită de %{minimum} MB pentru aceste videoclipuri: %{names}",
        other:
          "Este nevoie de o limită de %{minimum} MB pentru aceste videoclipuri: %{names}",
      },
      useMinimum: "Folosește %{minimum} MB",
      outsideTrim: "În afara intervalului",
      outsideTrimMessage: {
        one: "%{names} se termină înainte de intervalul ales, deci nu poate fi comprimat.",
        few: "Aceste videoclipuri se termină înainte de intervalul ales, deci nu pot fi comprimate: %{names}",
        other:
          "Aceste videoclipuri se termină înainte de intervalul ales, deci nu pot fi comprimate: %{names}",
      },
      alreadySmall: {
        one: "%{count} videoclip s-ar putea să nu se micșoreze mult cu aceste opțiuni.",
        few: "%{count} videoclipuri s-ar putea să nu se micșoreze mult cu aceste opțiuni.",
        other:
          "%{count} de videoclipuri s-ar putea să nu se micșoreze mult cu aceste opțiuni.",
      },
    },
    list: {
      separator: ", ",
      withMore: {
        one: "%{items} și încă %{count}",
        few: "%{items} și încă %{count}",
        other: "%{items} și încă %{count}",
      },
    },
    footer: {
      empty: "Adaugă videoclipuri ca să le vezi noua mărime.",
      source: {
        one: "%{count} videoclip · %{size}",
        few: "%{count} videoclipuri · %{size}",
        other: "%{count} de videoclipuri · %{size}",
      },
      estimate: "≈ %{size} la final",
      limit: "cel mult %{size}",
      invalidField: "Verifică acest câmp: %{name}",
      targetTooSmall: {
        one: "Limită prea mică pentru %{count} videoclip",
        few: "Limită prea mică pentru %{count} videoclipuri",
        other: "Limită prea mică pentru %{count} de videoclipuri",
      },
      outsideTrim: {
        one: "%{count} videoclip se termină înainte de intervalul ales",
        few: "%{count} videoclipuri se termină înainte de intervalul ales",
        other: "%{count} de videoclipuri se termină înainte de intervalul ales",
      },
    },
    discard: {
      title: "Renunți la modificări?",
      message: "Modificările nu au fost încă aplicate.",
      confirm: "Renunță",
      dismiss: "Continuă editarea",
    },
    running: {
      title: "Comprimare în curs",
      message: "Poți schimba opțiunile după ce se termină acest lot.",
    },
  },

  detail: {
    title: "Videoclip",
    original: "Original",
    output: "Comprimat",
    planned: "Estimat",
    play: "Redă",
    pause: "Pauză",
    position: "Poziția redării",
    time: "%{position} / %{duration}",
    timeSpoken: "%{position} din %{duration}",
    fullscreen: {
      original: "Afișează originalul pe tot ecranul",
      output: "Afișează videoclipul comprimat pe tot ecranul",
    },
    loadFailed: "Videoclipul nu poate fi încărcat",
    reloadHint: {
      original: "Reîncarcă originalul",
      output: "Reîncarcă videoclipul comprimat",
    },
    loading: {
      title: "Se citește videoclipul…",
      message: "Detaliile vor apărea imediat.",
    },
    placeholder: {
      notCompressed: {
        title: "Încă necomprimat",
        message: "Rezultatul va fi redat aici.",
      },
      inQueue: {
        title: "În pregătire",
        message: "Rezultatul va fi redat aici.",
      },
      saved: {
        title: "Salvat în Poze",
        message: "Copia aplicației a fost ștearsă pentru a elibera spațiu.",
      },
      lost: {
        title: "Nu mai este pe acest telefon",
        message: "Recomprimă-l ca să-l recuperezi.",
      },
    },
    ratio: "Raport",
    approximate: "≈ %{value}",
    result: {
      saving: "Spațiu economisit",
      noSaving: "Nicio economie: păstrează originalul",
      noSavingMessage: "Copia comprimată nu este mai mică decât originalul.",
    },
    estimate: {
      saving: "Economie estimată",
      noSaving: "Nicio economie estimată",
      noSavingMessage: "Încearcă o presetare mai compactă în Opțiuni.",
    },
    metadata: {
      dateKept: "Dată păstrată",
      dateLost: "Dată nepăstrată",
      locationKept: "Locație păstrată",
      locationRemoved: "Locație eliminată",
      hdrKept: "HDR păstrat",
      hdrConverted: "HDR convertit în culori standard",
    },
    previousOutputKept: "Mai jos este rezultatul dinaintea acestei încercări.",
    waiting: "Își așteaptă rândul",
    secondPass: "A doua trecere",
    compress: "Comprimă",
    compressAgain: "Recomprimă",
    share: "Partajează",
    save: "Salvează în Poze",
    saving: "Se salvează…",
    saved: "Salvat în Poze",
    saveFailed: "Nu s-a salvat",
    removedTitle: "Acest videoclip nu mai este în listă",
    removedMessage: "Originalul tău rămâne neatins.",
  },

  errors: {
    video: {
      unreadable_file: {
        title: "Fișier ilizibil",
        hint: "Fișierul este deteriorat sau nu este un videoclip. Elimină-l sau adaugă altă copie.",
      },
      unsupported_format: {
        title: "Format incompatibil",
        hint: "Acest telefon nu poate converti videoclipul. Încearcă H.264 sau o rezoluție mai mică.",
      },
      not_enough_storage: {
        title: "Spațiu insuficient",
        hint: "Eliberează spațiu pe acest telefon, apoi reîncearcă.",
      },
      outside_trim_range: {
        title: "În afara intervalului",
        hint: "Videoclipul se termină înainte de intervalul ales. Alege un început mai devreme în Opțiuni, apoi reîncearcă.",
      },
      target_too_small: {
        title: "Limită prea mică",
        hint: "Videoclipul este prea lung pentru această mărime. Mărește limita în Opțiuni, apoi reîncearcă.",
      },
      target_size_exceeded: {
        title: "Limita nu a putut fi respectată",
        hint: "Mărește limita sau redu rezoluția în Opțiuni, apoi reîncearcă.",
      },
      interrupted: {
        title: "Întrerupt",
        hint: "Slimreel s-a închis înainte să termine acest videoclip. Reîncearcă pentru a-l comprima.",
      },
      source_missing: {
        title: "Videoclip indisponibil",
        hint: "Telefonul a șters copia folosită de Slimreel. Adaugă din nou videoclipul.",
      },
      encoder_stalled: {
        title: "Comprimare blocată",
        hint: "Închide alte aplicații care redau video sau folosesc camera, apoi reîncearcă.",
      },
      invalid_output: {
        title: "Rezultat deteriorat",
        hint: "Copia comprimată nu a trecut de verificare. Reîncearcă sau alege alte opțiuni.",
      },
      encoder_failed: {
        title: "Comprimare eșuată",
        hint: "Reîncearcă. Dacă eșuează din nou, alege H.264 sau o rezoluție mai mică.",
      },
    },
    picker: {
      access_denied:
        "Slimreel are nevoie de acces la pozele tale ca să adauge videoclipurile alese. Poți permite accesul în Setări.",
      not_enough_storage:
        "Spațiu insuficient pentru a adăuga aceste videoclipuri. Eliberează spațiu și reîncearcă.",
      download_failed:
        "Un videoclip nu a putut fi descărcat. Verifică conexiunea și reîncearcă.",
      picker_failed: "Videoclipurile nu au putut fi adăugate. Reîncearcă.",
    },
    save: {
      access_denied:
        "Slimreel are nevoie de permisiunea ta ca să adauge videoclipuri în Poze. O poți acorda în Setări.",
      not_enough_storage:
        "Spațiu insuficient pentru a salva acest videoclip. Eliberează spațiu și reîncearcă.",
      output_missing:
        "Copia comprimată nu mai este pe acest telefon. Recomprimă videoclipul ca să-l salvezi.",
      save_failed: "Videoclipul nu a putut fi salvat în Poze. Reîncearcă.",
    },
    accessDeniedTitle: "Permite accesul la Poze",
    unexpected: {
      title: "A apărut o eroare",
      message: "Lista și videoclipurile tale originale sunt în siguranță.",
      action: "Reîncearcă",
    },
  },

  home: {
    openStats: "Statistici",
    openSettings: "Setări",
    actions: {
      add: "Adaugă",
      configure: "Opțiuni",
      compress: "Comprimă",
      compressAgain: "Recomprimă",
      resume: "Reia",
      results: "Rezultate",
      cancelAll: "Anulează tot",
    },
    empty: {
      title: "Adaugă videoclipuri ca să începi",
      message:
        "Micșorează mai multe deodată, ca să eliberezi spațiu sau să le trimiți pe chat ori prin e-mail.",
      photos: "Alege din Poze",
      files: "Alege din Fișiere",
      privacy: "Videoclipurile tale nu părăsesc niciodată telefonul",
    },
    addMenu: {
      title: "Adaugă videoclipuri",
      photos: { title: "Poze", description: "Biblioteca ta foto" },
      files: {
        title: "Fișiere",
        description: "Acest telefon și stocarea în cloud",
      },
    },
    importing: {
      title: "Se adaugă videoclipurile…",
      message: "Pentru videoclipurile mari poate dura puțin.",
    },
    fullList: {
      title: "Lista este plină",
      message:
        "Planul gratuit permite %{limit} videoclipuri. Elimină videoclipuri, începe un lot nou sau treci la Pro ca să nu ai limită.",
      messageWhileRunning:
        "Planul gratuit permite %{limit} videoclipuri. Așteaptă să se termine acest lot sau treci la Pro ca să nu ai limită.",
      newBatch: "Lot nou",
    },
    interrupted: {
      title: "Comprimarea a fost întreruptă",
      message: {
        one: "Slimreel s-a închis cu %{count} videoclip rămas. Apasă pe Reia ca să-l termini.",
        few: "Slimreel s-a închis cu %{count} videoclipuri rămase. Apasă pe Reia ca să le termini.",
        other:
          "Slimreel s-a închis cu %{count} de videoclipuri rămase. Apasă pe Reia ca să le termini.",
      },
    },
    summary: {
      videoCount: {
        one: "%{count} videoclip",
        few: "%{count} videoclipuri",
        other: "%{count} de videoclipuri",
      },
      videoCountOfLimit: "%{videoCount} din %{limit} videoclipuri",
      approximateSize: "≈ %{size}",
      smaller: "%{percent} mai puțin",
      approximatelySmaller: "≈ %{percent} mai puțin",
      sizesLabel: "De la %{before} la %{after}",
      approximateSizesLabel: "De la %{before} la aproximativ %{after}",
      estimating: "Se estimează mărimile…",
      noEstimate: "Fără estimare",
      hevcUnavailable:
        "Acest telefon nu poate crea H.265, așa că folosește H.264.",
      seeResults: "Vezi rezultatele",
    },
    run: {
      title: "Comprimare · %{doneCount} din %{totalCount}",
      preparing: "Se pregătește…",
      progressLabel: "Progresul lotului",
      savedSoFar: "Deja %{size} mai puțin",
      hints: {
        continuousWithNotification:
          "Poți folosi alte aplicații. Te anunțăm când e gata.",
        continuous: "Poți folosi alte aplicații. Comprimarea continuă.",
        bestEffort: "Dacă treci la altă aplicație, se poate opri până revii.",
        foregroundOnly: "Ține Slimreel deschis până la final.",
      },
    },
    list: { title: "Videoclipuri", clear: "Golește" },
    row: {
      openHint: "Deschide detaliile acestui videoclip",
      cancel: "Anulează %{name}",
      retry: "Reîncearcă %{name}",
      remove: "Elimină",
      estimate: "≈ %{size} la final",
      estimateWithNewSettings: "≈ %{size} cu noile opțiuni",
      alreadySmall: "Deja mic",
      planHints: {
        outside_trim_range:
          "Videoclipul se termină înainte de intervalul ales. Alege un început mai devreme în Opțiuni.",
        target_too_small:
          "Videoclipul necesită cel puțin %{size}. Mărește limita în Opțiuni.",
      },
      progressLabel: "Progres",
      secondPass: "A doua trecere",
      finalPass: "Ultima trecere",
      bytesSaved: "%{size} mai puțin",
      noSaving: "Nicio economie: păstrează originalul",
      savedToPhotos: "Salvat în Poze",
      outputLost: {
        title: "Copia comprimată nu mai există",
        hint: "Telefonul a șters-o ca să elibereze spațiu. Reîncearcă pentru a o crea din nou.",
      },
      reencodeFailed: "Recomprimarea nu a reușit: %{cause}",
    },
    removeDialog: {
      title: "Elimini acest videoclip?",
      message:
        "Copia comprimată pentru „%{name}” nu este salvată în Poze și va fi ștearsă. Originalul tău rămâne neatins.",
      confirm: "Elimină",
    },
    clearDialog: {
      clear: { title: "Golești lista?", confirm: "Golește lista" },
      newBatch: { title: "Începi un lot nou?", confirm: "Golește și începe" },
      message: "Lista va fi golită. Originalele tale rămân neatinse.",
      unsavedMessage: {
        one: "%{count} videoclip comprimat nu este salvat în Poze și va fi șters. Originalele tale rămân neatinse.",
        few: "%{count} videoclipuri comprimate nu sunt salvate în Poze și vor fi șterse. Originalele tale rămân neatinse.",
        other:
          "%{count} de videoclipuri comprimate nu sunt salvate în Poze și vor fi șterse. Originalele tale rămân neatinse.",
      },
    },
  },

  notices: {
    duplicatesSkipped: {
      one: "%{count} videoclip este deja în listă",
      few: "%{count} videoclipuri sunt deja în listă",
      other: "%{count} de videoclipuri sunt deja în listă",
    },
    batchLimitReached: {
      one: "Planul gratuit permite %{limit} videoclipuri, așa că %{count} nu a fost adăugat.",
      few: "Planul gratuit permite %{limit} videoclipuri, așa că %{count} nu au fost adăugate.",
      other:
        "Planul gratuit permite %{limit} videoclipuri, așa că %{count} nu au fost adăugate.",
    },
    sourcesRestored: {
      one: "%{count} videoclip este din nou disponibil",
      few: "%{count} videoclipuri sunt din nou disponibile",
      other: "%{count} de videoclipuri sunt din nou disponibile",
    },
    stillUnreadable: {
      one: "%{count} videoclip tot nu poate fi citit",
      few: "%{count} videoclipuri tot nu pot fi citite",
      other: "%{count} de videoclipuri tot nu pot fi citite",
    },
    proRevoked:
      "Pro nu mai este activ. Videoclipurile se comprimă acum fără scurtare și fără alte setări Pro.",
    runLimited: "Planul gratuit comprimă %{limit} videoclipuri per lot.",
    shareFailed: {
      output_missing:
        "Copia comprimată nu mai este pe acest telefon. Recomprimă videoclipul ca să-l partajezi.",
      share_failed: "Videoclipul nu a putut fi partajat. Reîncearcă.",
    },
    storageWriteFailed:
      "Ultimele modificări nu au putut fi salvate. Eliberează spațiu pe acest telefon.",
  },

  notifications: {
    channelProgress: "Progresul comprimării",
    channelResults: "Loturi finalizate",
    progressTitle: "Se comprimă videoclipurile",
    progressMessage: "Finalizate: %{finishedCount} din %{totalCount}",
    finishedTitle: "Comprimare încheiată",
    doneCount: {
      one: "%{count} finalizat",
      few: "%{count} finalizate",
      other: "%{count} finalizate",
    },
    failedCount: {
      one: "%{count} eșuat",
      few: "%{count} eșuate",
      other: "%{count} eșuate",
    },
    cancelledCount: {
      one: "%{count} anulat",
      few: "%{count} anulate",
      other: "%{count} anulate",
    },
    separator: ", ",
  },

  presets: {
    title: "Presetările mele",
    names: {
      socialChat: "Chat social",
      messaging: "Mesagerie",
      email: "E-mail",
      photoSharing: "Rețele foto",
      spaceSaving: "Spațiu minim",
      hdArchive: "Arhivă HD",
    },
    descriptions: {
      socialChat: "Mic, ușor de trimis",
      messaging: "Sub %{size}",
      email: "Sub %{size}",
      photoSharing: "1080p clar",
      spaceSaving: "Cel mai mic · %{codec}",
      hdArchive: "Calitate max. · %{codec}",
    },
    summary: {
      custom: "Personalizat",
      originalResolution: "rezoluție originală",
      autoResolution: "rezoluție redusă",
      maxShortEdge: "până la %{shortEdge}p",
      maxFrameSize: "până la %{frameSize}",
      targetSize: "sub %{size}",
      bitrate: "%{bitrate} kbps",
      trimmed: "scurtat",
      rotated: "rotit cu %{degrees}°",
      colorAdjusted: "culoare ajustată",
      audioRemoved: "fără sunet",
    },
    hint: "Apasă pe o presetare ca s-o folosești.",
    inUse: "Activă",
    empty: {
      title: "Nicio presetare încă",
      message:
        "Fă alegerile în Opțiuni, apoi apasă pe „Creează presetare” ca să le refolosești dintr-o atingere.",
      freeMessage:
        "Cu Pro, îți poți salva propriile opțiuni ca să le refolosești dintr-o atingere.",
      action: "Deschide Opțiuni",
    },
    locked: {
      title: "Presetările tale necesită Pro",
      message: "Rămân aici până când ai din nou Pro.",
    },
    nameDialog: {
      saveTitle: "Creează presetare",
      renameTitle: "Redenumește presetarea",
      field: "Numele presetării",
      length: "%{length}/%{max}",
      save: "Salvează",
      issues: {
        empty: "Introdu un nume.",
        tooLong: "Numărul maxim de caractere este %{max}.",
        duplicate: "Ai deja o presetare cu acest nume.",
      },
    },
    renameLabel: "Redenumește %{name}",
    deleteLabel: "Șterge %{name}",
    deleteDialog: {
      title: "Ștergi „%{name}”?",
      message:
        "Acțiunea nu poate fi anulată. Videoclipurile și opțiunile actuale rămân neschimbate.",
      confirm: "Șterge",
    },
  },

  results: {
    title: "Rezultate",
    newBatch: "Lot nou",
    ring: {
      label: "Ai economisit",
      smaller: "%{percent} mai puțin",
      noSaving: "Nimic nu s-a micșorat",
      nothingCompressed: "Niciun videoclip comprimat",
    },
    counts: {
      done: "Finalizate",
      failed: "Eșuate",
      cancelled: "Anulate",
      label: "%{state}: %{total}",
    },
    saveAll: "Salvează tot în Poze",
    saving: "Se salvează %{position} din %{totalCount}",
    savingProgressLabel: "Progresul salvării",
    saved: {
      one: "%{count} videoclip salvat în Poze",
      few: "%{count} videoclipuri salvate în Poze",
      other: "%{count} de videoclipuri salvate în Poze",
    },
    partlySaved: "Salvate: %{savedCount} din %{totalCount}",
    showMoreFailures: "Afișează mai multe",
    skipped: {
      title: {
        one: "%{count} videoclip nu s-a micșorat",
        few: "%{count} videoclipuri nu s-au micșorat",
        other: "%{count} de videoclipuri nu s-au micșorat",
      },
      message: {
        one: "Păstrează originalul. „Salvează tot în Poze” îl omite.",
        few: "Păstrează originalele. „Salvează tot în Poze” le omite.",
        other: "Păstrează originalele. „Salvează tot în Poze” le omite.",
      },
    },
    originalsUntouched: "Originalele tale rămân neatinse.",
    deleteOriginals: {
      one: "Ca să eliberezi spațiul, șterge originalul pentru %{count} videoclip salvat în Poze.",
      few: "Ca să eliberezi spațiul, șterge originalele celor %{count} videoclipuri salvate în Poze.",
      other:
        "Ca să eliberezi spațiul, șterge originalele celor %{count} de videoclipuri salvate în Poze.",
    },
    keepTrimmedOriginals:
      "O copie scurtată conține doar o parte din videoclip. Păstrează originalul dacă vrei și restul.",
    retryFailed: "Reîncearcă-le pe cele eșuate",
    backToList: "Înapoi la listă",
  },

  settings: {
    title: "Setări",
    getPro: "Obține Slimreel Pro",
    getProDescription: "Fără limite, 4K, scurtare și culoare",
    proDescription: "Deblocat pe viață. Mulțumim!",
    general: "General",
    language: "Limbă",
    systemLanguage: "Limba sistemului",
    notifications: "Notificări",
    notificationStatus: {
      granted: "Permise",
      denied: "Dezactivate",
      undetermined: "Neactivate",
    },
    notificationDescription: {
      granted: "Trimise când se termină un lot",
      denied: "Activează-le în setările telefonului",
      undetermined: "Apasă ca să afli când se termină un lot",
    },
    storage: "Stocare",
    deleteOutputs: "Șterge copiile după salvare",
    deleteOutputsDescription: "Șterge copia aplicației după ce ajunge în Poze",
    about: "Despre",
    version: "Versiune",
    privacy: "Confidențialitate",
    privacyDescription: "Fără cont, fără reclame, fără date colectate",
    privacyFacts: {
      onDevice: {
        title: "Videoclipurile rămân pe telefonul tău",
        description: "Slimreel le comprimă aici și nu încarcă nimic online.",
      },
      noTracking: {
        title: "Nu se colectează date",
        description:
          "Nu există cont, urmărire sau reclame. Magazinul de aplicații se ocupă de achiziția Pro.",
      },
      originals: {
        title: "Originalele nu sunt modificate niciodată",
        description:
          "Slimreel lucrează cu propria copie a videoclipurilor alese.",
      },
      location: {
        title: "Tu decizi în privința locației",
        description:
          "Un videoclip comprimat își păstrează locația doar dacă activezi „Păstrează locația” în Opțiuni.",
      },
    },
  },

  states: {
    loading: "Se încarcă",
    ready: "Pregătit",
    queued: "În coadă",
    compressing: "În curs",
    done: "Finalizat",
    failed: "Eșuat",
    cancelled: "Anulat",
  },

  stats: {
    title: "Statistici",
    savedLabel: "Spațiu economisit în total",
    savedCaption: "Față de fișierele originale",
    emptyCaption: "Comprimă un videoclip și vei vedea aici cât ai economisit",
    videoCountLabel: {
      one: "Videoclip comprimat",
      few: "Videoclipuri comprimate",
      other: "Videoclipuri comprimate",
    },
    averageLabel: "Economie per videoclip",
    storageLabel: "Acest telefon",
    storageFree: "Liber: %{free} din %{total}",
    reset: "Resetează",
    resetTitle: "Resetezi statisticile?",
    resetMessage:
      "Totalurile revin la zero. Videoclipurile tale rămân neschimbate.",
  },

  units: {
    kilobytes: "%{value} KB",
    megabytes: "%{value} MB",
    gigabytes: "%{value} GB",
    terabytes: "%{value} TB",
    percent: "%{value}%",
    ratio: "%{value}:1",
    frameSize: "%{width}×%{height}",
    secondsLeft: "încă %{seconds} s",
    minutesLeft: "încă ≈ %{minutes} min",
    hoursLeft: "încă ≈ %{hours} h",
    hoursAndMinutesLeft: "încă ≈ %{hours} h %{minutes} min",
  },

  upgrade: {
    title: "Slimreel Pro",
    subtitle: "Plătești o dată. E al tău pe viață.",
    benefits: {
      batch: {
        title: "Loturi fără limită",
        description: "Adaugă oricâte videoclipuri vrei",
      },
      concurrency: {
        title: "Până la 4 deodată",
        description: "Termini mai repede loturile mari",
      },
      resolution: { title: "Export 4K", description: "Păstrezi fiecare pixel" },
      editing: {
        title: "Scurtare, rotire și culoare",
        description: "Toate într-o singură trecere",
      },
      presets: {
        title: "Propriile presetări",
        description: "Inclusiv rata de eșantionare audio",
      },
      future: {
        title: "Viitoarele funcții Pro",
        description: "Incluse fără costuri suplimentare",
      },
    },
    loadingPrice: "Se încarcă prețul…",
    buy: "Cumpără · %{price}",
    restore: "Restaurează achiziția",
    restoreHint: "Deblochează Pro dacă l-ai cumpărat deja",
    processing: "Se așteaptă magazinul…",
    tryAgain: "Reîncearcă",
    continue: "Continuă",
    pending: {
      title: "Achiziție în așteptare",
      message: "Pro se deblochează automat după aprobarea plății.",
    },
    error: {
      title: "Magazin indisponibil, încearcă mai târziu",
      message: "Verifică conexiunea și reîncearcă.",
    },
    nothingToRestore: {
      title: "Nimic de restaurat",
      message: "Conectează-te în magazin cu contul cu care ai cumpărat Pro.",
    },
    success: {
      title: "Pro este deblocat",
      message: "Mulțumim! Tot ce urmează este al tău pe viață.",
    },
    alreadyPro: {
      title: "Ai Slimreel Pro",
      message: "Tot ce urmează este al tău pe viață.",
    },
  },
};
