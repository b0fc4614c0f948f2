cover:
  backdrop: farhans-bedroom
  camera: { at: [530, 450], zoom: 1.36 }
  cast:
    dream:
      prop: farhans-dream
      at: [620, 425]
      size: 0.9
    farhan:
      puppet: farhan-keeper
      at: [497, 870]
      size: 1.4
      tilt: -10
      show: { shadow: none, pose: sitting, face: yawning, near-hand: open, far-hand: sock }
      turn: { head: -6, near-arm: 122, near-forearm: 28, far-arm: -80, far-forearm: -10 }
    quilt:
      prop: farhans-quilt
      at: [600, 800]
      size: 1.05
    ball:
      prop: farhans-football
      at: [860, 620]
      size: 1.2

pages:
  - backdrop: farhans-pitch
    camera: { at: [560, 520], zoom: 1.25 }
    cast:
      farhan:
        puppet: farhan-keeper
        at: [520, 880]
        size: 1.3
        show: { pose: crouching, face: proud, near-hand: open, far-hand: open }
        turn: { head: -4, near-arm: 122, near-forearm: 28, far-arm: -122, far-forearm: -26 }
      ball:
        prop: farhans-football
        at: [750, 410]
        size: 1.15
        on: farhan.far-hand
      second:
        prop: farhans-football
        at: [300, 410]
        size: 1.15
        on: farhan.near-hand
      shot:
        prop: farhans-football
        at: [1300, 600]
        size: 1.15
        hidden: true
    film:
      start:
        ball: { hidden: true }
        farhan: { show: { face: determined } }
      line 1:
        - shot: { jump: [750, 410], appear, spin }
        - shot: vanish
          length: 0.1
        - farhan: { wobble, show: { face: proud } }
          ball: appear
        - farhan: { wave: [near-forearm, far-forearm], show: { face: laughing } }
          length: 1.5
      line 2:
        - farhan: { hop: [430, 880], show: { face: determined } }
          camera: { at: [520, 520], zoom: 1.45 }
        - farhan: { hop: [600, 880] }
        - farhan: { hop, settle, nod }

  - backdrop: farhans-bedroom
    camera: { at: [560, 440], zoom: 1.42 }
    cast:
      clock:
        prop: farhans-clock
        at: [880, 220]
        turn: { hour-hand: 30 }
      tent:
        prop: farhans-blanket-tent
        at: [530, 690]
      farhan:
        puppet: farhan-pyjamas
        at: [390, 805]
        size: 1.05
        show: { pose: sitting, face: bleary, far-hand: pointing }
        turn: { body: 5, head: 4, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -15, far-forearm: -79 }
      tablet:
        prop: farhans-tablet
        at: [670, 684]
        size: 1.08
        tilt: 4
        show: { screen: carpet }
    film:
      start:
        clock: { turn: { hour-hand: -90 } }
        farhan: { show: { face: eager }, turn: { far-arm: -16, far-forearm: -30, far-hand: -10 } }
        tablet: { show: { screen: off } }
      line 1:
        - tent: wobble
          farhan: { turn: { far-arm: -15, far-forearm: -79, far-hand: 0 } }
        - tablet: { pulse, show: { screen: save } }
          farhan: { show: { face: delighted } }
          camera: { at: [560, 500], zoom: 1.7 }
      line 2:
        - farhan: { talk, wave: far-hand, show: { face: eager } }
        - tablet: { show: { screen: funny } }
          farhan: { nod, show: { face: laughing } }
          clock: { turn: { hour-hand: -40 } }
        - tablet: { pulse, show: { screen: cat } }
          farhan: { show: { face: dozy } }
          clock: { turn: { hour-hand: 0 } }
      line 3:
        - clock: { settle, wobble }
          camera: settle
        - tablet: settle
          farhan: { settle, nod }
          camera: { at: [580, 540], zoom: 2 }
          length: 2

  - backdrop: farhans-pitch
    camera: { at: [600, 520], zoom: 1.14 }
    cast:
      ball:
        prop: farhans-football
        at: [150, 730]
        size: 0.95
      streaks:
        prop: farhans-dive-streaks
        at: [330, 690]
        size: 0.6
        tilt: -14
        hidden: true
      farhan:
        puppet: farhan-keeper
        at: [311, 761]
        size: 1.08
        tilt: 52
        show: { shadow: none, pose: striding, face: bleary, near-hand: open, far-hand: sock }
        turn: { head: -24, near-arm: 52, near-forearm: 34, far-arm: -104, far-forearm: -18 }
      tanvi:
        puppet: tanvi
        at: [940, 840]
        size: 1.12
        flip: true
        show: { face: puzzled }
        turn: { near-arm: 42, near-forearm: -88, far-arm: -8, far-forearm: -10 }
    film:
      start:
        farhan: { at: [200, 820], tilt: 0, show: { pose: standing, shadow: cast, face: yawning }, turn: { head: 0, near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        ball: { at: [830, 810] }
        tanvi: { show: { face: smiling } }
      line 1:
        - farhan: { walk: [430, 820] }
        - farhan: { wave: far-hand, show: { face: bleary }, turn: { far-arm: -26, far-forearm: -58, far-hand: -6 } }
          tanvi: { show: { face: puzzled } }
          camera: { at: [520, 560], zoom: 1.7 }
      line 2:
        - tanvi: { show: { face: determined }, turn: { far-leg: 30 } }
          camera: settle
          length: 0.6
        - ball: { jump: [150, 730], spin }
          tanvi: { turn: { far-leg: -55 } }
        - farhan: { nod, show: { face: amazed } }
          tanvi: settle
        - farhan: settle
          streaks: appear

  - backdrop: farhans-pitch
    show: { time: dusk }
    camera: { at: [480, 540], zoom: 1.5 }
    cast:
      ball:
        prop: farhans-football
        at: [620, 790]
        size: 0.9
      farhan:
        puppet: farhan-keeper
        at: [372, 806]
        size: 1.1
        tilt: -10
        show: { face: snoring, far-hand: sock }
        turn: { head: -12, near-arm: 6, near-forearm: -10, far-arm: -8, far-forearm: -10 }
      snore:
        prop: farhans-snore
        at: [430, 450]
      tanvi:
        puppet: tanvi
        at: [700, 830]
        size: 1.1
        flip: true
        hidden: true
        show: { face: worried, far-hand: open }
        turn: { near-arm: 42, near-forearm: -88, far-arm: -26, far-forearm: -58, far-hand: -6 }
    film:
      start:
        backdrop: { show: { time: practice } }
        tanvi: { hidden: false }
        snore: { hidden: true }
        farhan: { at: [440, 806], tilt: 0, show: { face: bleary }, turn: { head: 0 } }
        camera: { at: [560, 540], zoom: 1.5 }
      line 1:
        - tanvi: { talk, wave: far-forearm }
        - farhan: { talk, wave: far-hand, show: { face: cross }, turn: { body: 8, far-arm: -80, far-forearm: -10, far-hand: 0 } }
          tanvi: { show: { face: sad }, turn: { far-arm: -8, far-forearm: -10, far-hand: 0 } }
      line 2:
        - farhan: { settle, turn: { body: 0 } }
          tanvi: { walk: [1000, 830], flip: false, vanish }
        - snore: { appear, pulse }
          backdrop: settle
          camera: settle
          length: 1.5
        - farhan: { tilt: 0, shake, show: { face: amazed }, turn: { head: 0 } }
          snore: vanish
          camera: { at: [560, 500], zoom: 1.15 }

  - backdrop: farhans-living-room
    camera: { at: [560, 530], zoom: 1.3 }
    cast:
      mum:
        puppet: farhans-mum
        at: [720, 840]
        size: 1.08
        flip: true
        show: { face: wry, far-hand: open }
        turn: { near-arm: 42, near-forearm: -88, far-arm: -37, far-forearm: -87, far-hand: 34 }
      farhan:
        puppet: farhan-pyjamas
        at: [370, 840]
        size: 1.15
        show: { face: noticing, near-hand: fist, far-hand: fist }
        turn: { body: 8, head: 12, near-arm: -61, near-forearm: -10, far-arm: -48, far-forearm: -52 }
      ruler:
        prop: farhans-ruler
        at: [470, 820]
        tilt: -80
    film:
      start:
        ruler: { at: [526, 460], hidden: true, tilt: 0 }
        mum: { show: { face: smiling }, turn: { far-arm: -8, far-forearm: -10, far-hand: 0 } }
        farhan: { show: { face: sad, near-hand: open, far-hand: open }, turn: { body: 0, near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
      line 1:
        - farhan: { talk, shake }
          camera: { at: [460, 520], zoom: 1.65 }
        - farhan: { talk, show: { face: groaning }, turn: { head: -8, near-arm: 24, near-forearm: 80, near-hand: 10, far-arm: -26, far-forearm: -84, far-hand: 10 } }
      line 2:
        - mum: { show: { face: wry }, turn: { head: -6 } }
          camera: { at: [620, 440], zoom: 1.6 }
        - mum: { show: { far-hand: fist }, turn: { far-arm: -37, far-forearm: -87, far-hand: 34 } }
          farhan: { show: { face: puzzled }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -26, far-forearm: -58, far-hand: -6 } }
          camera: settle
        - mum: talk
          ruler: appear
      line 3:
        - ruler: { fall: [526, 660] }
          mum: { show: { far-hand: open } }
          length: 0.6
        - ruler: settle
          length: 0.5
        - farhan: settle
        - mum: nod
          farhan: { show: { face: shy } }

  - backdrop: farhans-living-room
    camera: { at: [560, 420], zoom: 1.55 }
    cast:
      train:
        prop: mums-train-thought
        at: [850, 440]
        size: 0.9
        hidden: true
      dream:
        prop: farhans-dream
        at: [420, 410]
        size: 0.74
        flip: true
      mum:
        puppet: farhans-mum
        at: [730, 860]
        size: 1.1
        flip: true
        show: { face: smiling, far-hand: pointing }
        turn: { body: 8, head: 6, near-arm: 42, near-forearm: -88, far-arm: -47, far-forearm: -102 }
      farhan:
        puppet: farhan-pyjamas
        at: [430, 890]
        size: 1.18
        show: { face: gazing }
        turn: { head: -5, near-arm: 6, near-forearm: -10, far-arm: -8, far-forearm: -10 }
    film:
      start:
        dream: { hidden: true, size: 0.2 }
        mum: { show: { far-hand: open }, turn: { body: 0, far-arm: -26, far-forearm: -58, far-hand: -6 } }
        farhan: { show: { face: puzzled } }
        camera: { at: [720, 430], zoom: 1.35 }
      line 1:
        - mum: { talk, shake }
          train: appear
        - train: pulse
          mum: { talk, turn: { near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -8, far-forearm: -10, far-hand: 0 } }
      line 2:
        - farhan: { talk, wave: [near-forearm, far-forearm], show: { face: groaning, near-hand: open, far-hand: open }, turn: { near-arm: 24, near-forearm: 80, near-hand: 10, far-arm: -26, far-forearm: -84, far-hand: 10 } }
          train: vanish
          camera: { at: [520, 520], zoom: 1.7 }
      line 3:
        - mum: { settle, wave: far-hand }
          farhan: settle
          camera: settle
        - dream: { appear, settle }
          mum: talk
          length: 1.5
        - mum: { talk, show: { face: wry }, turn: { far-arm: -26, far-forearm: -58, far-hand: -6 } }
          farhan: { show: { face: amazed } }
          dream: pulse
          length: 1.5

  - backdrop: farhans-bedroom
    show: { door: open }
    camera: { at: [770, 520], zoom: 1.4 }
    cast:
      tablet:
        prop: farhans-tablet
        at: [800, 646]
        size: 0.62
        tilt: 6
      farhan:
        puppet: farhan-pyjamas
        at: [520, 830]
        size: 1.2
        show: { face: cross, far-hand: card }
        turn: { head: -4, near-arm: 42, near-forearm: -88, far-arm: -84, far-forearm: -46, far-hand: 40 }
    film:
      start:
        farhan: { show: { face: thinking, far-hand: resting }, turn: { far-arm: -8, far-forearm: -10, far-hand: 0 } }
        tablet: { show: { screen: off } }
        backdrop: { show: { door: shut } }
      line 1:
        - farhan: { nod, show: { face: determined } }
        - tablet: { pulse, show: { screen: cat } }
          camera: { at: [700, 540], zoom: 1.7 }
        - farhan: { tremble, show: { face: pleading, far-hand: open }, turn: { body: 12, far-arm: -50, far-forearm: -12, far-hand: 0 } }
      line 2:
        - farhan: { settle, turn: { body: 0 } }
          camera: settle
        - tablet: { tremble, show: { screen: off } }
          farhan: { wave: far-forearm }
          backdrop: settle
        - tablet: { hop: [1066, 548], size: 0.36, tilt: 0 }
          farhan: { show: { face: proud, near-hand: pointing }, turn: { near-arm: -72, near-forearm: -10, near-hand: 0 } }
          length: 1.6

  - backdrop: farhans-bedroom
    camera: { at: [520, 460], zoom: 1.4 }
    cast:
      clock:
        prop: farhans-clock
        at: [340, 240]
        size: 0.9
        turn: { hour-hand: -90 }
      farhan:
        puppet: farhan-pyjamas
        at: [617, 688]
        size: 1.02
        tilt: -72
        show: { shadow: none, face: asleep }
        turn: { head: 12, near-arm: 6, near-forearm: -10, far-arm: -8, far-forearm: -10 }
      quilt:
        prop: farhans-quilt
        at: [620, 745]
      dream:
        prop: farhans-dream
        at: [470, 500]
        size: 1.05
    film:
      start:
        dream: { hidden: true, size: 0.2 }
        farhan: { show: { face: groaning } }
        clock: { turn: { hour-hand: -30 } }
      line 1:
        - farhan: { wobble, shake }
          quilt: tremble
          length: 1.5
        - farhan: { tilt: -40, show: { face: thinking, far-hand: book }, turn: { far-arm: -30, far-forearm: -70, far-hand: 10 } }
          clock: { turn: { hour-hand: -60 } }
        - farhan: { tilt: -54, nod, show: { face: dozy }, turn: { far-arm: -16, far-forearm: -30, far-hand: -10 } }
      line 2:
        - farhan: settle
          clock: { settle, pulse }
        - dream: { appear, settle }
          camera: { at: [480, 440], zoom: 1.55 }
        - dream: pulse
          farhan: { show: { face: content } }

  - backdrop: farhans-living-room
    show: { time: morning }
    camera: { at: [590, 540], zoom: 1.22 }
    cast:
      mum:
        puppet: farhans-mum
        at: [270, 830]
        size: 1.05
        show: { face: laughing, far-hand: open }
        turn: { near-arm: 42, near-forearm: -88, far-arm: -49, far-forearm: -79 }
      ruler:
        prop: farhans-ruler
        at: [470, 510]
      farhan:
        puppet: farhan-pyjamas
        at: [620, 846]
        size: 1.15
        flip: true
        show: { face: delighted, near-hand: fist, far-hand: fist }
        turn: { near-arm: 52, near-forearm: 34, far-arm: -26, far-forearm: -82, far-hand: 19 }
      tanvi:
        puppet: tanvi
        at: [930, 850]
        size: 1.12
        flip: true
        show: { face: smiling }
        turn: { near-arm: 42, near-forearm: -88, far-arm: -16, far-forearm: -30, far-hand: -10 }
      ball:
        prop: farhans-football
        at: [840, 830]
        size: 0.9
        on: tanvi
    film:
      start:
        ruler: { at: [470, 430] }
        mum: { show: { face: smiling, far-hand: fist } }
        farhan: { show: { face: determined, far-hand: open }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0 } }
        tanvi: { at: [1400, 850] }
      line 1:
        - mum: { show: { far-hand: open } }
          ruler: { fall: [470, 590] }
          length: 0.6
        - farhan: { nod, show: { far-hand: fist, face: eager } }
          camera: { at: [470, 540], zoom: 1.55 }
        - ruler: { move: [470, 430] }
          mum: { show: { far-hand: fist } }
          farhan: { show: { far-hand: open, face: determined } }
        - ruler: { fall: [470, 510] }
          mum: { show: { far-hand: open } }
          length: 0.4
        - farhan: { settle, nod }
          mum: settle
      line 2:
        - tanvi: { walk, settle }
          ruler: vanish
          camera: { at: [760, 540], zoom: 1.45 }
        - farhan: { flip: false, talk, show: { face: shy, far-hand: open }, turn: { near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        - farhan: { talk, show: { face: eager }, turn: { far-arm: -26, far-forearm: -58, far-hand: -6 } }
          tanvi: { nod, show: { face: laughing } }

  - backdrop: farhans-pitch
    show: { time: final }
    camera: { at: [640, 500], zoom: 1.13 }
    cast:
      farhan:
        puppet: farhan-keeper
        at: [370, 836]
        size: 1.2
        show: { pose: crouching, face: determined, near-hand: open, far-hand: open }
        turn: { body: 8, near-arm: 52, near-forearm: 34, far-arm: -52, far-forearm: -34 }
      striker:
        puppet: rival-striker
        at: [950, 850]
        size: 1.12
        flip: true
        show: { face: determined }
        turn: { body: -6, near-leg: 8, far-leg: -22, near-arm: 52, near-forearm: 34, far-arm: -52, far-forearm: -34 }
      ball:
        prop: farhans-football
        at: [770, 826]
      glint:
        prop: glints
        at: [850, 820]
        size: 0.6
        hidden: true
    film:
      start:
        striker: { at: [1120, 850], turn: { near-leg: 0, far-leg: 0, body: 0, near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        farhan: { at: [370, 800], show: { pose: standing, face: eager }, turn: { body: 0, near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        camera: { at: [600, 450], zoom: 1 }
      line 1:
        - farhan: bounce
        - farhan: { tremble, show: { face: amazed } }
          camera: tremble
        - striker: { walk: [950, 850] }
          ball: pulse
          camera: settle
      line 2:
        - farhan: settle
          camera: { at: [420, 540], zoom: 1.8 }
        - striker: settle
          camera: { at: [850, 720], zoom: 2.3 }
        - glint: { appear, pulse }
          striker: { turn: { far-leg: -30 } }
        - farhan: nod
          camera: settle

  - backdrop: farhans-goalmouth
    cast:
      streaks:
        prop: farhans-dive-streaks
        at: [330, 600]
        tilt: -10
      smack:
        prop: farhans-smack
        at: [880, 440]
        size: 1.1
      farhan:
        puppet: farhan-keeper
        at: [320, 643]
        size: 1.4
        tilt: 58
        show: { shadow: none, pose: striding, face: proud, near-hand: open, far-hand: open }
        turn: { head: -50, near-arm: -132, near-forearm: -10, far-arm: -140, far-forearm: -10 }
      ball:
        prop: farhans-football
        at: [868, 440]
        size: 1.35
        on: farhan.far-hand
      tanvi:
        puppet: tanvi
        at: [1060, 880]
        size: 0.92
        flip: true
        show: { face: laughing, near-hand: fist, far-hand: fist }
        turn: { near-arm: 122, near-forearm: 28, far-arm: -122, far-forearm: -26 }
    film:
      start:
        farhan: { at: [330, 800], tilt: 0, show: { face: determined }, turn: { head: 0 } }
        smack: { hidden: true, size: 0.3 }
        ball: { hidden: true }
        streaks: { hidden: true }
        tanvi: { at: [1400, 880] }
      line 1:
        - farhan: settle
          streaks: appear
        - ball: appear
          smack: { appear, settle, pulse }
          camera: tremble
        - farhan: { nod, show: { face: laughing } }
          streaks: vanish
          smack: vanish
      line 2:
        - tanvi: { run: [930, 860], size: 1.2, talk }
          farhan: { move: [480, 830], tilt: 0, show: { pose: standing }, turn: { head: 0, near-arm: 42, near-forearm: -88, near-hand: 0, far-arm: -26, far-forearm: -58, far-hand: -6 } }
        - tanvi: { talk, bounce, show: { face: eager, far-hand: open }, turn: { near-arm: 42, near-forearm: -88, near-hand: 0, far-arm: -26, far-forearm: -84, far-hand: 10 } }
          farhan: { show: { shadow: cast } }
      line 3:
        - farhan: { talk, show: { face: wry }, turn: { body: 6 } }
          camera: { at: [660, 500], zoom: 1.3 }
        - farhan: { talk, show: { face: laughing }, turn: { body: 0 } }
          tanvi: { nod, show: { face: laughing } }

  - backdrop: farhans-living-room
    show: { time: night }
    camera: { at: [630, 500], zoom: 1.35 }
    cast:
      cup:
        prop: farhans-cup
        at: [200, 602]
        size: 0.9
      mum:
        puppet: farhans-mum
        at: [880, 873]
        size: 1.02
        flip: true
        show: { pose: seated, face: pleading, near-hand: fist }
        turn: { head: -4, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -5, far-forearm: -58 }
      tablet:
        prop: farhans-tablet
        at: [700, 640]
        size: 0.62
        tilt: -6
      farhan:
        puppet: farhan-pyjamas
        at: [390, 820]
        size: 1.15
        show: { face: wry, far-hand: card }
        turn: { near-arm: 42, near-forearm: -88, far-arm: -84, far-forearm: -46, far-hand: 40 }
    film:
      start:
        farhan: { at: [60, 820], show: { face: smiling, far-hand: resting }, turn: { far-arm: -8, far-forearm: -10, far-hand: 0, near-arm: 6, near-forearm: -10, near-hand: 0 } }
        mum: { show: { face: tender }, turn: { head: 8, near-arm: -10, near-forearm: -42, near-hand: -10 } }
      line 1:
        - farhan: { walk: [390, 820] }
        - mum: { nod, show: { face: laughing } }
          tablet: pulse
          camera: { at: [760, 520], zoom: 1.7 }
      line 2:
        - mum: { settle, talk }
        - farhan: { show: { face: wry }, turn: { far-arm: -42, far-forearm: 84, far-hand: 0 } }
          camera: settle
        - farhan: { settle, wave: far-hand }
          mum: { show: { face: laughing } }
