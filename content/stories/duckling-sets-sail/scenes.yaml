cover:
  backdrop: pilu-reed-bend
  camera: { at: [600, 520], zoom: 1.35 }
  cast:
    boat:
      prop: pilu-leaf-boat
      at: [570, 780]
      size: 1.55
    pilu:
      puppet: pilu-duckling
      at: [508, 752]
      size: 1.55
      on: boat
      show: { shadow: none, legs: tucked, beak: open, near-wing: spread }
      turn: { head: -6 }

pages:
  # 1. Pilu wonders what is round the bend, and Mama brings a leaf.
  - backdrop: pilu-home-bank
    camera: { at: [650, 550], zoom: 1.28 }
    cast:
      mama:
        puppet: pilu-mama-duck
        at: [890, 700]
        size: 0.95
        flip: true
        turn: { head: 6 }
      boat:
        prop: pilu-leaf-boat
        at: [760, 815]
        size: 0.85
        show: { sail: none }
      pilu:
        puppet: pilu-duckling
        at: [430, 770]
        size: 1.25
        tilt: 6
        show: { beak: open, near-wing: spread }
        turn: { head: -14, near-leg: 20 }
    film:
      start:
        mama: { at: [1400, 690] }
        boat: { at: [1220, 800] }
        pilu: { tilt: 0, show: { near-wing: folded, beak: shut }, turn: { head: 6, near-leg: 0 } }
        camera: { at: [480, 600], zoom: 1.7 }
      line 1:
        - pilu: settle
        - pilu: { talk, wave: near-wing }
          length: 1.5
      line 2:
        - mama: { swim, settle }
          boat: settle
          camera: settle
          length: 1.5
        - mama: { talk, show: { face: content } }
          pilu: { bounce, show: { face: laughing } }

  # 2. She sets off with a feather for a sail.
  - backdrop: pilu-home-bank
    camera: { at: [650, 570], zoom: 1.38 }
    cast:
      mama:
        puppet: pilu-mama-duck
        at: [420, 690]
        size: 0.78
        show: { seat: nest, face: content }
        turn: { near-wing: 50 }
      boat:
        prop: pilu-leaf-boat
        at: [810, 810]
        size: 1.1
      pilu:
        puppet: pilu-duckling
        at: [766, 790]
        size: 1.1
        on: boat
        show: { shadow: none, legs: tucked, face: laughing, beak: open, near-wing: spread }
      hopper:
        puppet: pilu-duckling
        at: [520, 780]
        size: 1.1
        hidden: true
    film:
      start:
        pilu: { hidden: true }
        hopper: { hidden: false }
        boat: { show: { sail: none } }
      line 1:
        - hopper: { jump: [766, 790], show: { near-wing: spread, shadow: none, legs: tucked, face: laughing, beak: open } }
        - pilu: appear
          hopper: vanish
          length: 0.3
        - boat: wobble
          length: 0.6
        - boat: { show: { sail: feather } }
      line 2:
        - boat: { swim: [860, 770] }
          mama: { wave: near-wing }
          length: 1.5
        - boat: { swim: [930, 690], size: 0.85 }
          pilu: { talk, show: { face: smiling } }
          length: 1.5

  # 3. The black rock is a buffalo.
  - backdrop: pilu-reed-bend
    camera: { at: [600, 540], zoom: 1.12 }
    cast:
      buffalo:
        puppet: pilu-buffalo
        at: [830, 750]
        size: 1.05
        flip: true
      boat:
        prop: pilu-leaf-boat
        at: [280, 810]
        size: 0.9
      pilu:
        puppet: pilu-duckling
        at: [244, 794]
        size: 0.9
        on: boat
        show: { shadow: none, legs: tucked, face: surprised, beak: open }
      splash:
        prop: water-splash
        at: [670, 770]
        size: 1.5
        hidden: true
    film:
      start:
        buffalo: { show: { pose: rock } }
        boat: { at: [120, 810] }
        pilu: { show: { face: smiling, beak: shut } }
      line 1:
        - boat: { swim, settle }
          pilu: talk
          length: 1.5
        - buffalo: tremble
          splash: appear
          length: 0.5
        - buffalo: { shake, show: { pose: bathing } }
          pilu: settle
          splash: vanish
        - buffalo: { talk, show: { face: laughing } }
      line 2:
        - boat: { swim: [560, 860] }
          pilu: { wave: near-wing, show: { face: laughing, near-wing: spread } }
          buffalo: { nod, show: { face: smiling } }
        - boat: { swim: [940, 865] }
          pilu: { talk, show: { face: smiling } }

  # 4. The flying orange flower is a fish.
  - backdrop: pilu-lotus-pool
    camera: { at: [600, 490], zoom: 1.15 }
    cast:
      splash:
        prop: water-splash
        at: [830, 730]
        size: 1.4
      fish:
        puppet: pilu-flower-fish
        at: [810, 350]
        size: 1.2
        flip: true
        tilt: -22
      boat:
        prop: pilu-leaf-boat
        at: [370, 790]
        size: 1.05
      pilu:
        puppet: pilu-duckling
        at: [328, 771]
        size: 1.05
        on: boat
        show: { shadow: none, legs: tucked, face: surprised, beak: open, near-wing: spread }
        turn: { head: -18 }
    film:
      start:
        fish: { at: [850, 720], size: 0.5, hidden: true, show: { pose: flower } }
        splash: { hidden: true }
        pilu: { show: { face: smiling, beak: shut, near-wing: folded }, turn: { head: 0 } }
      line 1:
        - fish: { appear, spin, move: [810, 350], size: 1.2 }
          splash: appear
          pilu: settle
          length: 1.5
        - fish: { swim, show: { pose: fish } }
          splash: vanish
        - fish: { bounce, show: { face: laughing } }
      line 2:
        - fish: { vanish, fall: [760, 700], tilt: 70, size: 0.7 }
          length: 0.7
        - boat: { swim: [560, 820] }
          splash: appear
          pilu: { show: { face: laughing }, turn: { head: 0 } }
        - boat: { swim: [860, 830] }
          splash: vanish
          pilu: { talk, show: { face: smiling } }
          length: 1.5

  # 5. The wind tips the boat, and Pilu swims.
  - backdrop: pilu-windy-bend
    camera: { at: [590, 560], zoom: 1.35 }
    cast:
      wind:
        prop: pilu-wind
        at: [170, 400]
      boat:
        prop: pilu-leaf-boat
        at: [340, 720]
        size: 0.85
        tilt: 42
        show: { wake: none }
      splash:
        prop: water-splash
        at: [450, 800]
        size: 1.3
      pilu:
        puppet: pilu-duckling
        at: [780, 830]
        size: 1.4
        show: { shadow: none, face: laughing, beak: open, near-wing: spread, far-wing: spread }
        turn: { near-leg: 40, far-leg: -25 }
      wake:
        prop: pilu-wake
        at: [780, 774]
        size: 1.4
        on: pilu
    film:
      start:
        wind: { at: [-500, 400] }
        boat: { tilt: 0, at: [400, 760] }
        pilu: { at: [370, 745], size: 0.85, show: { face: smiling, legs: tucked, near-wing: folded, far-wing: folded } }
        wake: { hidden: true }
        splash: { hidden: true }
      line 1:
        - wind: settle
          boat: wobble
          pilu: { wobble, show: { face: surprised } }
        - boat: settle
          pilu: { jump: [780, 830], size: 1.4, show: { near-wing: spread, far-wing: spread } }
        - splash: { appear, pulse }
          wake: appear
          camera: tremble
      line 2:
        - pilu: { swim, wave: [near-leg, far-leg], show: { legs: out } }
          wind: { move: [1300, 360] }
          splash: vanish
        - pilu: { settle, swim, talk, wave: [near-wing, far-wing] }
          camera: { at: [740, 640], zoom: 1.7 }
          length: 2

  # 6. At sunset she misses Mama.
  - backdrop: pilu-sunset-bend
    camera: { at: [540, 540], zoom: 1.55 }
    cast:
      pilu:
        puppet: pilu-duckling
        at: [590, 800]
        size: 1.55
        show: { shadow: none, legs: tucked, face: sad }
        turn: { head: 8 }
      wake:
        prop: pilu-wake
        at: [590, 744]
        size: 1.5
        on: pilu
    film:
      start:
        pilu: { at: [440, 800], show: { face: worried }, turn: { head: -12 } }
        camera: { at: [520, 480], zoom: 1.1 }
      line 1:
        - pilu: { swim: [590, 800] }
          camera: settle
        - pilu: { settle, talk }
      line 2:
        - pilu: { swim: [680, 790], wave: [near-leg, far-leg], show: { legs: out, face: worried } }
        - pilu: { talk, swim: [800, 760], turn: { head: -10 } }
          camera: { at: [720, 540] }

  # 7. The white cloud is Mama: Pilu has gone round the whole island.
  - backdrop: pilu-little-island
    cast:
      buffalo:
        puppet: pilu-buffalo
        at: [150, 400]
        size: 0.3
        show: { face: content }
      fish:
        puppet: pilu-flower-fish
        at: [1040, 290]
        size: 0.3
        tilt: -20
      splash:
        prop: water-splash
        at: [1020, 365]
        size: 0.4
      mama:
        puppet: pilu-mama-duck
        at: [420, 790]
        size: 0.95
        show: { face: laughing, beak: open }
        turn: { near-wing: 40, head: 8 }
      pilu:
        puppet: pilu-duckling
        at: [780, 810]
        size: 0.9
        flip: true
        show: { shadow: none, legs: tucked, face: laughing, beak: open, near-wing: spread, far-wing: spread }
      wake:
        prop: pilu-wake
        at: [780, 779]
        size: 0.9
        on: pilu
    film:
      start:
        mama: { show: { pose: cloud } }
        pilu: { at: [980, 740], show: { face: surprised, near-wing: folded, far-wing: folded } }
        camera: { at: [590, 720], zoom: 1.5 }
      line 1:
        - pilu: { swim: [860, 790] }
          mama: wobble
        - mama: { wave: near-wing, show: { pose: awake } }
        - pilu: { settle, swim, talk }
          mama: talk
      line 2:
        - pilu: { swim: [690, 810] }
          camera: settle
          length: 2
        - fish: { jump, spin }
          buffalo: nod
          mama: { show: { face: content, beak: shut }, turn: { head: 22, near-wing: 0 } }

  # 8. She snuggles under Mama's wing.
  - backdrop: pilu-nest-night
    camera: { at: [620, 560], zoom: 1.55 }
    cast:
      mama:
        puppet: pilu-mama-duck
        at: [520, 770]
        size: 1.2
        show: { seat: nest, near-wing: hugging, face: content }
        turn: { head: 16 }
      pilu:
        puppet: pilu-duckling
        at: [765, 762]
        size: 1
        flip: true
        show: { shadow: none, legs: tucked, beak: open }
        turn: { head: -10 }
      wing:
        prop: pilu-mama-wing
        at: [570, 712]
        flip: true
        tilt: -11
        size: 1.3
      nest:
        prop: pilu-nest
        at: [590, 790]
        size: 1.25
    film:
      start:
        pilu: { at: [830, 785], show: { beak: shut } }
        wing: { tilt: 20 }
        mama: { show: { face: smiling }, turn: { head: 0 } }
      line 1:
        - pilu: { hop, settle }
        - wing: settle
          mama: { turn: { head: 12 } }
        - pilu: talk
          mama: nod
          length: 1.5
      line 2:
        - mama: talk
          length: 1.3
        - pilu: { talk, show: { face: laughing } }
        - mama: settle
          pilu: { show: { face: asleep, beak: shut }, turn: { head: 8 } }
          camera: { at: [680, 590], zoom: 1.9 }
