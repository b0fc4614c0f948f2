cover:
  backdrop: birbals-courtyard
  cast:
    pole:
      prop: tall-bamboo
      at: [770, 830]
      size: 1.08
    pot:
      prop: khichdi-pot
      at: [597, 301]
      size: 1.08
    pigeon:
      puppet: dozing-pigeon
      at: [597, 184]
      size: 0.86
    fire:
      prop: very-small-fire
      at: [597, 850]
      size: 0.8
    akbar:
      puppet: emperor-akbar
      at: [270, 1060]
      size: 1.5
      show: { face: wondering, near-hand: fist, far-hand: fist }
      turn: { head: -14, near-arm: 54, near-forearm: -93, far-arm: -54, far-forearm: 93 }
    birbal:
      puppet: birbal
      at: [980, 1070]
      size: 1.5
      flip: true
      show: { face: sly, near-hand: fist, far-hand: pointing }
      turn: { head: 4, near-arm: 52, near-forearm: -91, far-arm: -95, far-forearm: -62, far-hand: -15 }

pages:
  - backdrop: palace-lake
    camera: { at: [560, 520], zoom: 1.22 }
    cast:
      steps:
        prop: lake-steps
        at: [-60, 910]
      birbal:
        puppet: birbal
        at: [240, 810]
        size: 0.98
        show: { face: smiling, near-hand: fist, far-hand: fist }
        turn: { near-arm: 9, near-forearm: -126, far-arm: -19, far-forearm: 121 }
      akbar:
        puppet: emperor-akbar
        size: 1.15
        at: [520, 1010]
        show: { pose: sitting, face: straining, far-hand: pointing }
        turn: { body: -4, head: -6, near-arm: 39, near-forearm: -70, far-arm: -42, far-forearm: -100, far-hand: -20 }
      splash:
        prop: cold-splash
        at: [770, 790]
    film:
      start:
        akbar: { show: { face: smiling, far-hand: open }, turn: { body: 10, far-forearm: -38, far-hand: 0 } }
        splash: { hidden: true }
        camera: { at: [600, 450], zoom: 1 }
      line 1:
        - akbar: { show: { far-hand: pointing }, turn: { body: 36, far-arm: -35, far-forearm: -80 } }
          camera: { at: [600, 620], zoom: 1.5 }
          length: 2
        - splash: { appear, pulse }
          akbar: { show: { face: surprised } }
          length: 0.6
        - akbar: { settle, tremble }
          splash: vanish
      line 2:
        - akbar: { flip: true, talk, shake, show: { face: worried, near-hand: fist, far-hand: fist }, turn: { near-arm: 3, near-forearm: -120, far-arm: -13, far-forearm: 116, far-hand: 0 } }
          camera: settle
        - akbar: { talk, show: { face: happy, near-hand: open, far-hand: open }, turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 } }
          birbal: { show: { face: thinking }, turn: { near-arm: -25, near-forearm: -141 } }
          length: 1.5

  - backdrop: palace-lake
    camera: { at: [540, 460], zoom: 1.05 }
    cast:
      steps:
        prop: lake-steps
        at: [0, 910]
        size: 1.15
      birbal:
        puppet: birbal
        at: [120, 790]
        size: 0.88
        show: { face: worried, near-hand: fist, far-hand: fist }
        turn: { near-arm: 9, near-forearm: -126, far-arm: -19, far-forearm: 121 }
      akbar:
        puppet: emperor-akbar
        at: [300, 830]
        size: 0.98
        show: { face: surprised, near-hand: fist, far-hand: fist }
        turn: { near-arm: 54, near-forearm: -93, far-arm: -54, far-forearm: 93 }
      bundle:
        prop: washing-bundle
        at: [540, 846]
      madho:
        puppet: madho
        at: [720, 846]
        flip: true
        size: 0.98
        show: { face: bold }
        turn: { near-arm: 30, near-forearm: -136, far-arm: -42, far-forearm: -46, far-hand: -10 }
      thought:
        prop: one-quilt-thought
        at: [880, 230]
        size: 0.95
        flip: true
        tilt: -12
    film:
      start:
        bundle: { at: [710, 350], size: 0.9 }
        madho: { show: { face: smiling }, turn: { near-arm: 140, near-forearm: 25, far-arm: -138, far-forearm: -24, far-hand: 0 } }
        thought: { hidden: true }
        akbar: { show: { face: smiling } }
      line 1:
        - madho: { talk, show: { face: bold } }
          akbar: { show: { face: surprised } }
        - bundle: { jump: [540, 846], size: 1 }
          madho: { turn: { body: 18, near-arm: -42, near-forearm: -38, far-arm: -42, far-forearm: -38 } }
        - madho: settle
      line 2:
        - thought: appear
          madho: { show: { face: worried }, turn: { far-arm: -12, far-forearm: -10, far-hand: 0 } }
          camera: { at: [820, 330], zoom: 1.7 }
        - thought: tremble
          length: 2
        - madho: { nod, show: { face: hopeful } }
          camera: settle

  - backdrop: palace-lake
    show: { light: night }
    camera: { at: [680, 480], zoom: 1.2 }
    cast:
      madho:
        puppet: madho
        at: [470, 990]
        size: 1.2
        show: { pose: aloft, face: cold, near-hand: fist, far-hand: fist }
        turn: { head: -8, near-arm: 9, near-forearm: -126, far-arm: -20, far-forearm: 121 }
      water:
        prop: lake-ripples
        at: [470, 712]
        size: 1.2
      thought:
        prop: one-quilt-thought
        at: [700, 250]
        size: 0.7
        flip: true
        hidden: true
    film:
      start:
        madho: { at: [250, 960], show: { face: worried, near-hand: open, far-hand: open }, turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 } }
        water: { at: [250, 712] }
        camera: { at: [460, 560], zoom: 1.4 }
      line 1:
        - madho: { move: [470, 990] }
          water: { move: [470, 712] }
          length: 1.5
        - madho: { settle, tremble, talk }
          camera: { at: [480, 560], zoom: 1.9 }
          length: 1.5
      line 2:
        - madho: { turn: { head: -12 } }
          camera: { at: [1000, 300], zoom: 2.2 }
        - madho: { show: { face: hopeful } }
          length: 0.8
      line 3:
        - madho: tremble
          camera: settle
        - thought: appear
          madho: { show: { face: smiling } }
        - backdrop: { show: { light: dawn } }
          thought: vanish
          madho: { show: { face: happy } }
          length: 1.5

  - backdrop: akbars-court
    cast:
      throne:
        prop: akbars-throne
        at: [900, 810]
        size: 1.1
      akbar:
        puppet: emperor-akbar
        size: 1.08
        at: [900, 858]
        flip: true
        show: { pose: sitting, face: surprised, far-hand: cupped }
        turn: { near-arm: 39, near-forearm: -70, far-arm: -28, far-forearm: -64, far-hand: 2 }
      birbal:
        puppet: birbal
        at: [150, 790]
        size: 0.92
        show: { face: smiling }
        turn: { near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10 }
      drips:
        prop: lake-drips
        at: [430, 850]
        size: 1.05
      madho:
        puppet: madho
        at: [430, 850]
        size: 1.08
        show: { face: hopeful, near-hand: cupped, far-hand: cupped }
        turn: { near-arm: 29, near-forearm: -124, near-hand: -73, far-arm: -34, far-forearm: 126, far-hand: 86 }
    film:
      start:
        madho: { show: { face: cold, near-hand: fist, far-hand: fist }, turn: { near-arm: 9, near-forearm: -126, near-hand: 0, far-arm: -20, far-forearm: 121, far-hand: 0 } }
        akbar: { show: { face: smiling, far-hand: open }, turn: { far-arm: 18, far-hand: 0 } }
        camera: { at: [440, 560], zoom: 1.4 }
      line 1:
        - madho: tremble
          drips: pulse
        - akbar: { settle, talk }
          camera: { at: [780, 500], zoom: 1.3 }
      line 2:
        - madho: { talk, show: { face: smiling, far-hand: pointing }, turn: { far-arm: -95, far-forearm: -62, far-hand: -15 } }
          camera: { at: [480, 500], zoom: 1.6 }
        - madho: { settle, talk }
          birbal: nod
          camera: settle

  - backdrop: akbars-court
    camera: { at: [620, 490], zoom: 1.1 }
    cast:
      throne:
        prop: akbars-throne
        at: [900, 850]
        size: 1.2
      akbar:
        puppet: emperor-akbar
        size: 1.22
        at: [900, 909]
        flip: true
        show: { pose: sitting, face: cross, near-hand: fist, far-hand: pointing }
        turn: { body: 5, near-arm: 54, near-forearm: -93, far-arm: -78, far-forearm: -14 }
      birbal:
        puppet: birbal
        at: [490, 770]
        size: 0.9
        flip: true
        show: { face: thinking, near-hand: fist, far-hand: fist }
        turn: { near-arm: 52, near-forearm: -91, far-arm: -62, far-forearm: -137 }
      madho:
        puppet: madho
        at: [250, 860]
        flip: true
        show: { face: sad }
        turn: { head: 16, body: 8, near-leg: 12, near-shin: 10, far-leg: -12, far-shin: 6, near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10 }
    film:
      start:
        akbar: { show: { face: thinking, far-hand: open }, turn: { body: 0, near-arm: -25, near-forearm: -135, far-arm: 18, far-forearm: -64 } }
        madho: { flip: false, at: [340, 860], show: { face: hopeful, near-hand: cupped, far-hand: cupped }, turn: { head: 0, body: 0, near-leg: 0, near-shin: 0, far-leg: 0, far-shin: 0, near-arm: 29, near-forearm: -124, near-hand: -73, far-arm: -34, far-forearm: 126, far-hand: 86 } }
        birbal: { flip: false, show: { face: smiling, near-hand: open, far-hand: open }, turn: { near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10 } }
        camera: { at: [880, 480], zoom: 1.9 }
      line 1:
        - akbar: { wave: near-hand, turn: { head: -8 } }
        - akbar: { shake, show: { face: cross, far-hand: fist }, turn: { near-arm: 3, near-forearm: -120, far-arm: -13, far-forearm: 116 } }
      line 2:
        - akbar: { talk, show: { face: sly, far-hand: pointing }, turn: { far-arm: -42, far-forearm: -100, far-hand: -20 } }
        - akbar: { talk, show: { face: roaring }, turn: { far-arm: -78, far-forearm: -14, far-hand: 0, near-arm: 54, near-forearm: -93 } }
          madho: { show: { face: surprised, near-hand: open, far-hand: open }, turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 } }
          birbal: { show: { face: worried } }
          camera: settle
        - akbar: { settle, talk, shake }
      line 3:
        - madho: { settle, walk }
          birbal: { flip: true }
          length: 1.5
        - birbal: { settle, wave: far-hand }
          camera: { at: [470, 440], zoom: 1.9 }

  - backdrop: akbars-court
    camera: { at: [600, 520], zoom: 1.08 }
    cast:
      throne:
        prop: akbars-throne
        at: [280, 800]
      akbar:
        puppet: emperor-akbar
        at: [280, 846]
        show: { pose: sitting, face: surprised, far-hand: cupped }
        turn: { head: 5, near-arm: 39, near-forearm: -70, far-arm: -28, far-forearm: -64, far-hand: 2 }
      cushion:
        prop: birbals-cushion
        at: [616, 810]
        size: 1.1
      guard:
        puppet: akbars-guard
        at: [910, 860]
        size: 1.08
        flip: true
        show: { face: worried }
        turn: { head: 6, near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 }
    film:
      start:
        guard: { show: { face: smiling }, turn: { head: 0, near-arm: 12, near-forearm: -14, near-hand: 0, far-arm: -12, far-forearm: -10, far-hand: 0 } }
        akbar: { show: { face: thinking, far-hand: open }, turn: { far-arm: 18, far-hand: 0 } }
        camera: { at: [600, 560], zoom: 1.3 }
      line 1:
        - cushion: wobble
        - akbar: { talk, show: { face: cross, far-hand: pointing }, turn: { far-arm: -78, far-forearm: -14 } }
          camera: settle
        - guard: { flip: false, run: [1400, 860] }
      line 2:
        - guard: { flip: true, walk: [910, 860] }
          akbar: { show: { far-hand: open }, turn: { far-arm: 18, far-forearm: -64 } }
        - guard: { settle, talk }
          length: 2
        - akbar: settle
          length: 0.6

  - backdrop: akbars-court
    show: { light: sunset }
    camera: { at: [620, 500], zoom: 1.18 }
    cast:
      throne:
        prop: akbars-throne
        at: [230, 760]
        size: 0.9
      akbar:
        puppet: emperor-akbar
        at: [490, 850]
        size: 1.12
        show: { face: roaring, near-hand: fist, far-hand: fist }
        turn: { head: -5, near-leg: 8, near-shin: 0, far-leg: -14, far-shin: 10, near-arm: 95, near-forearm: 60, far-arm: -100, far-forearm: -55 }
      guard:
        puppet: akbars-guard
        at: [900, 846]
        size: 1.05
        flip: true
        show: { face: weary }
        turn: { body: 24, head: -8, near-leg: -12, near-shin: 22, far-leg: -20, far-shin: 26, near-arm: 43, near-forearm: -79, far-arm: -12, far-forearm: -10 }
      puffs:
        prop: mouse-puffs
        at: [760, 560]
        flip: true
        size: 0.9
    film:
      start:
        backdrop: { show: { light: morning } }
        akbar: { show: { face: cross }, turn: { near-leg: 0, near-shin: 0, far-leg: 0, far-shin: 0, near-arm: 3, near-forearm: -120, far-arm: -13, far-forearm: 116 } }
        guard: { flip: false, show: { face: worried, near-hand: fist, far-hand: fist }, turn: { body: 6, near-leg: 0, near-shin: 0, far-leg: 0, far-shin: 0, near-arm: 50, near-forearm: -95, far-arm: -35, far-forearm: -85 } }
        puffs: { hidden: true }
      line 1:
        - guard: { run: [1350, 846] }
        - guard: { flip: true, run: [860, 846], show: { face: straining } }
          backdrop: { show: { light: sunset } }
        - guard: { flip: false, run: [1350, 846] }
          akbar: shake
        - guard: { run, settle }
          puffs: appear
      line 2:
        - akbar: { settle, talk }
          camera: tremble
          guard: { tremble, show: { face: surprised } }
          puffs: vanish
        - akbar: { talk, show: { face: cross, far-hand: pointing }, turn: { far-arm: -78, far-forearm: -14, near-arm: 54, near-forearm: -93 } }
        - akbar: { walk: [690, 870] }
          guard: { hop: [1000, 800], turn: { body: -8 } }

  - backdrop: birbals-courtyard
    cast:
      pole:
        prop: tall-bamboo
        at: [810, 810]
        size: 1.02
      pot:
        prop: khichdi-pot
        at: [647, 310]
        size: 1.02
      pigeon:
        puppet: dozing-pigeon
        at: [647, 200]
        size: 0.82
      fire:
        prop: very-small-fire
        at: [647, 830]
        size: 0.8
      akbar:
        puppet: emperor-akbar
        at: [320, 850]
        size: 0.92
        show: { face: wondering, near-hand: fist, far-hand: fist }
        turn: { head: -18, near-arm: 54, near-forearm: -93, far-arm: -54, far-forearm: 93 }
      birbal:
        puppet: birbal
        size: 0.95
        at: [900, 1010]
        flip: true
        show: { pose: sitting, face: smiling, near-hand: pointing, far-hand: fist }
        turn: { near-arm: 100, near-forearm: 60, near-hand: 10, far-arm: -42, far-forearm: -38 }
      fan:
        prop: palm-leaf-fan
        at: [730, 759]
        on: birbal.far-hand
        flip: true
        tilt: 30
        size: 0.85
    film:
      start:
        akbar: { at: [100, 850], show: { face: cross }, turn: { head: 0 } }
        birbal: { show: { face: calm, near-hand: open }, turn: { near-arm: 37, near-forearm: -67, near-hand: 0 } }
        camera: { at: [600, 640], zoom: 1.45 }
      line 1:
        - akbar: { walk: [320, 850] }
          birbal: { wave: far-forearm }
        - birbal: { wave: far-forearm }
          fire: pulse
      line 2:
        - akbar: { talk, show: { face: surprised, near-hand: open, far-hand: open }, turn: { head: 8, near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 } }
        - birbal: settle
      line 3:
        - pot: wobble
          akbar: settle
          camera: settle
        - pigeon: nod
          camera: { at: [660, 230], zoom: 2.3 }
          length: 1.4

  - backdrop: birbals-courtyard
    camera: { at: [610, 560], zoom: 1.45 }
    cast:
      pole:
        prop: tall-bamboo
        at: [790, 810]
        size: 1.02
      pot:
        prop: khichdi-pot
        at: [627, 310]
        size: 1.02
      pigeon:
        puppet: dozing-pigeon
        at: [627, 200]
        size: 0.82
      fire:
        prop: very-small-fire
        at: [627, 830]
        size: 0.8
      akbar:
        puppet: emperor-akbar
        at: [400, 850]
        show: { face: laughing, far-hand: pointing }
        turn: { body: -8, head: -10, turban: -20, near-arm: 27, near-forearm: -94, far-arm: -95, far-forearm: -62, far-hand: -15 }
      birbal:
        puppet: birbal
        size: 1.05
        at: [860, 1020]
        flip: true
        show: { pose: sitting, face: sly, far-hand: cupped }
        turn: { head: 5, near-arm: 37, near-forearm: -67, far-arm: -28, far-forearm: -64, far-hand: 2 }
    film:
      start:
        akbar: { show: { far-hand: open }, turn: { turban: 0, body: 0, far-arm: -40, far-forearm: 101, far-hand: 0 } }
        birbal: { show: { face: calm, far-hand: open }, turn: { far-arm: 19, far-hand: 0 } }
      line 1:
        - akbar: { bounce, turn: { body: -8 } }
        - akbar: { wobble, turn: { turban: -20 } }
        - akbar: { talk, show: { face: happy, far-hand: pointing }, turn: { far-arm: -95, far-forearm: -62, far-hand: -15 } }
          length: 2
      line 2:
        - birbal: { talk, show: { face: smiling, far-hand: cupped }, turn: { far-arm: -28, far-hand: 2 } }
          camera: { at: [800, 620], zoom: 2 }
        - birbal: { talk, show: { face: sly, far-hand: pointing }, turn: { far-arm: -42, far-forearm: -100, far-hand: -20 } }
          length: 1.5
        - akbar: { show: { face: surprised, far-hand: open }, turn: { body: 0, head: 0, near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10, far-hand: 0 } }
          camera: settle
          length: 0.7

  - backdrop: birbals-courtyard
    show: { light: night }
    camera: { at: [590, 535], zoom: 1.3 }
    cast:
      pole:
        prop: tall-bamboo
        at: [860, 780]
        size: 1.02
      pot:
        prop: khichdi-pot
        at: [697, 280]
        size: 1.02
      pigeon:
        puppet: dozing-pigeon
        at: [697, 170]
        size: 0.82
      fire:
        prop: very-small-fire
        at: [697, 800]
        size: 0.8
      birbal:
        puppet: birbal
        size: 0.85
        at: [940, 968]
        flip: true
        show: { pose: sitting, face: smiling }
        turn: { near-arm: 37, near-forearm: -67, far-arm: 19, far-forearm: -64 }
      akbar:
        puppet: emperor-akbar
        at: [370, 860]
        size: 1.05
        show: { face: sad, far-hand: pointing }
        turn: { head: 10, body: 5, near-arm: 22, near-forearm: -130, far-arm: -42, far-forearm: -38 }
    film:
      start:
        akbar: { at: [550, 850], show: { face: surprised, far-hand: open }, turn: { body: 0, head: 0, near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10 } }
      line 1:
        - akbar: { show: { face: thinking } }
          length: 0.7
        - akbar: { show: { face: tender, far-hand: pointing }, turn: { body: 28, far-arm: -42, far-forearm: -38 } }
          fire: pulse
        - akbar: { walk: [460, 856], turn: { body: 14 } }
        - akbar: { walk: [370, 860], turn: { body: 5 } }
      line 2:
        - akbar: { tremble, show: { face: worried }, turn: { far-forearm: -100, far-hand: -20 } }
        - akbar: { settle, talk }
          camera: { at: [440, 500], zoom: 2 }
          length: 2
        - birbal: nod
          camera: settle

  - backdrop: palace-lake
    show: { light: night }
    camera: { at: [500, 540], zoom: 1.32 }
    cast:
      steps:
        prop: lake-steps
        at: [0, 910]
        size: 1.2
      guard:
        puppet: akbars-guard
        at: [140, 770]
        size: 0.78
        show: { face: surprised }
        turn: { near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10 }
      akbar:
        puppet: emperor-akbar
        at: [390, 846]
        show: { face: tender, far-hand: cupped }
        turn: { body: 7, head: 6, near-arm: 22, near-forearm: -130, far-arm: -17, far-forearm: -58, far-hand: -22 }
      madho:
        puppet: madho
        at: [710, 846]
        flip: true
        show: { face: tearful, far-hand: cupped }
        turn: { near-arm: 30, near-forearm: -136, far-forearm: -70, far-hand: -20 }
      coins:
        prop: thousand-coins
        at: [568, 612]
        size: 0.9
      bundle:
        prop: washing-bundle
        at: [840, 850]
        size: 0.7
    film:
      start:
        akbar: { at: [320, 846], flip: true, show: { far-hand: open }, turn: { body: 0, near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10, far-hand: 0 } }
        coins: { hidden: true }
        madho: { show: { face: sad, far-hand: open }, turn: { head: 12, near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10, far-hand: 0 } }
        guard: { show: { face: weary }, turn: { body: 10 } }
        camera: { at: [300, 560], zoom: 1.6 }
      line 1:
        - guard: { talk, show: { far-hand: pointing }, turn: { far-arm: -78, far-forearm: -14 } }
        - akbar: shake
        - akbar: { flip: false, walk: [390, 846] }
          guard: settle
          madho: { show: { face: surprised }, turn: { head: 0 } }
          camera: settle
      line 2:
        - akbar: { talk, turn: { body: 12, head: 10, near-arm: 22, near-forearm: -130 } }
          length: 2
        - akbar: settle
          coins: appear
        - madho: settle
          coins: pulse
      line 3:
        - akbar: { nod, show: { face: smiling } }
          camera: { at: [560, 500], zoom: 1.8 }
        - madho: { nod, show: { face: laughing } }
          akbar: { show: { face: laughing } }
          guard: { bounce, show: { face: smiling } }

  - backdrop: birbals-courtyard
    show: { light: night }
    camera: { at: [590, 580], zoom: 1.1 }
    cast:
      pole:
        prop: tall-bamboo
        at: [938, 760]
        size: 0.8
        show: { rope: lowered }
      children:
        puppet: madhos-children
        at: [236, 810]
        size: 0.86
      madho:
        puppet: madho
        size: 0.92
        at: [490, 938]
        show: { pose: sitting, face: laughing, near-hand: cupped }
        turn: { near-arm: 39, near-forearm: -110, near-hand: -18, far-arm: 19, far-forearm: -62 }
      supper:
        prop: khichdi-bowl
        at: [493, 711]
        on: madho.near-hand
        size: 0.9
      akbar:
        puppet: emperor-akbar
        size: 0.95
        at: [680, 956]
        show: { pose: sitting, face: happy, far-hand: cupped }
        turn: { near-arm: 27, near-forearm: -94, far-arm: 45, far-forearm: -124, far-hand: -11 }
      bowl:
        prop: khichdi-bowl
        at: [764, 692]
        on: akbar.far-hand
        show: { bowl: empty }
      birbal:
        puppet: birbal
        size: 0.95
        at: [1010, 1004]
        flip: true
        show: { pose: sitting, face: sly, far-hand: pointing }
        turn: { near-arm: 37, near-forearm: -67, far-arm: -42, far-forearm: -100, far-hand: -20 }
      fire:
        prop: very-small-fire
        at: [810, 884]
        size: 0.9
      pot:
        prop: khichdi-pot
        at: [810, 850]
        size: 0.8
        show: { lid: lifted }
      pigeon:
        puppet: dozing-pigeon
        at: [400, 874]
        size: 0.8
        show: { face: awake }
    film:
      start:
        pot: { at: [810, 368], show: { lid: closed } }
        pole: { show: { rope: hung } }
        birbal: { show: { face: eager, far-hand: open }, turn: { far-arm: -138, far-forearm: -24, far-hand: 0 } }
        supper: { show: { bowl: empty } }
        akbar: { show: { face: smiling } }
        camera: { at: [300, 660], zoom: 2 }
      line 1:
        - children: wobble
          length: 1.3
        - pot: { move: [810, 850] }
          pole: { show: { rope: lowered } }
          birbal: { show: { face: smiling }, turn: { far-arm: -42, far-forearm: -38 } }
          camera: settle
          length: 1.3
        - pot: { show: { lid: lifted } }
          bowl: { show: { bowl: full } }
          supper: { show: { bowl: full } }
          pigeon: hop
      line 2:
        - madho: { talk, nod }
          akbar: { talk, show: { face: laughing, near-hand: fist }, turn: { near-arm: -40, near-forearm: -145 } }
          camera: { at: [620, 640], zoom: 1.8 }
        - akbar: { nod, show: { near-hand: open }, turn: { near-arm: 27, near-forearm: -94 } }
          bowl: { show: { bowl: empty } }
          fire: pulse
      line 3:
        - akbar: { talk, show: { face: happy }, turn: { far-arm: -28, far-forearm: -64, far-hand: 2 } }
          camera: { at: [840, 640], zoom: 1.8 }
        - birbal: { settle, talk }
          akbar: { show: { face: surprised } }
          length: 2
        - akbar: { bounce, show: { face: laughing } }
          birbal: { show: { face: laughing } }
          madho: nod
          children: bounce
          camera: settle
