cover:
  backdrop: lantern-street
  camera: { at: [600, 450], zoom: 1.1 }
  cast:
    greta:
      puppet: lantern-greta
      at: [370, 965]
      size: 2
      show: { face: eager }
      turn: { head: -4, near-arm: 8, near-forearm: -112, far-arm: -38, far-forearm: -58 }
    greta-lantern:
      prop: lantern-on-stick
      at: [604, 695]
      size: 2.1
      on: greta.far-hand
      show: { lantern: moon }

pages:
  - backdrop: lantern-kitchen
    camera: { at: [600, 480], zoom: 1.15 }
    cast:
      greta:
        puppet: lantern-greta
        at: [470, 850]
        size: 1.8
        show: { hat: off, face: eager, far-hand: open }
        turn: { head: 4, near-arm: 50, near-forearm: -98, far-arm: -21, far-forearm: -91 }
      table:
        prop: lantern-craft-table
        at: [600, 850]
        size: 1.1
      left:
        prop: lantern-paper-bowl
        at: [735, 595]
        size: 1.75
        flip: true
        hidden: true
      right:
        prop: lantern-paper-bowl
        at: [745, 595]
        size: 1.75
        hidden: true
      moon:
        prop: lantern-moon
        at: [740, 595]
        size: 1.75
      first-light:
        prop: lantern-little-light
        at: [560, 740]
        size: 1.6
        hidden: true
      second-light:
        prop: lantern-little-light
        at: [620, 750]
        size: 1.6
        hidden: true
    film:
      start:
        moon: { hidden: true }
        left: { hidden: false, at: [690, 610] }
        right: { hidden: false, at: [850, 610] }
        first-light: { hidden: false }
        second-light: { hidden: false }
        greta: { show: { face: tender }, turn: { head: 10, near-arm: -22, near-forearm: -62, far-arm: -45, far-forearm: -48 } }
      line 1:
        - greta: nod
        - left: wobble
          right: wobble
          greta: { wave: far-forearm }
        - left: { move: [715, 595] }
          right: { move: [775, 595] }
          greta: { show: { face: eager, far-hand: open }, turn: { far-arm: -9, far-forearm: -105 } }
      line 2:
        - first-light: { jump: [735, 620], vanish }
          length: 0.7
        - second-light: { jump: [755, 620], vanish }
          length: 0.7
        - left: { settle, vanish }
          right: { settle, vanish }
          length: 0.4
        - moon: { appear, pulse }
          greta: { settle, talk }
        - greta: { talk, bounce, show: { face: happy } }
          length: 1.5

  - backdrop: lantern-church-square
    cast:
      horse:
        puppet: lantern-white-horse
        at: [900, 830]
        size: 1.05
        flip: true
      martin:
        puppet: lantern-saint-martin
        at: [915, 672]
        size: 0.97
        flip: true
        on: horse
        show: { pose: riding }
        turn: { near-arm: -22, near-forearm: -62, far-arm: -38, far-forearm: -58 }
      mama:
        puppet: lantern-mama
        at: [190, 850]
        size: 1.12
        show: { face: tender }
        turn: { head: 6, far-arm: -12, far-forearm: -14, near-arm: 12, near-forearm: -16 }
      greta:
        puppet: lantern-greta
        at: [370, 865]
        size: 1.05
        show: { face: thinking }
        turn: { head: -8, near-arm: 78, near-forearm: 28, far-arm: -38, far-forearm: -58 }
      greta-lantern:
        prop: lantern-on-stick
        at: [493, 723]
        size: 0.85
        on: greta.far-hand
        show: { lantern: moon }
    film:
      start:
        greta: { show: { face: gazing }, turn: { near-arm: 12, near-forearm: -16 } }
        martin: { turn: { far-arm: -38, far-forearm: -58 } }
        camera: { at: [860, 430], zoom: 1.45 }
      line 1:
        - horse: { nod, wave: tail }
        - martin: { wave: near-forearm, show: { face: happy, near-hand: open }, turn: { near-arm: 98, near-forearm: 34 } }
        - martin: { wave: cloak, show: { face: smiling, near-hand: closed }, turn: { near-arm: -22, near-forearm: -62 } }
          camera: { at: [940, 400], zoom: 1.8 }
      line 2:
        - greta: { settle, talk, wave: near-forearm }
          mama: { wave: far-forearm }
          camera: { at: [420, 600], zoom: 1.5 }
          length: 1.4
        - greta: { talk, show: { face: surprised } }
          camera: settle
        - horse: { shake, show: { face: surprised } }
          mama: { show: { face: happy } }

  - backdrop: lantern-church-square
    cast:
      tale:
        prop: lantern-snowy-tale
        at: [790, 240]
      martin:
        puppet: lantern-saint-martin
        at: [700, 375]
        size: 0.58
        show: { face: tender, far-hand: open }
        turn: { body: 8, near-arm: -22, near-forearm: -62, far-arm: -45, far-forearm: -48 }
      man:
        puppet: lantern-cold-man
        at: [900, 463]
        size: 0.7
        flip: true
        show: { pose: sitting, face: tender, cloak: on, far-hand: open }
        turn: { near-arm: 8, near-forearm: -112, far-arm: -45, far-forearm: -48 }
      cloak:
        prop: lantern-half-cloak
        at: [790, 260]
        size: 0.7
        hidden: true
      mama:
        puppet: lantern-mama
        at: [230, 1060]
        size: 1.65
        show: { face: happy, far-hand: open }
        turn: { head: -3, near-arm: 8, near-forearm: -112, far-arm: -45, far-forearm: -48 }
      greta:
        puppet: lantern-greta
        at: [740, 990]
        size: 1.55
        flip: true
        show: { face: cross, hugging: moon }
        turn: { head: -5, near-arm: -14, near-forearm: -44, far-arm: -62, far-forearm: -22 }
    film:
      start:
        tale: { hidden: true, size: 0.6 }
        martin: { hidden: true }
        man: { hidden: true, show: { cloak: none, face: sad, far-hand: closed }, turn: { near-arm: 26, near-forearm: -122, far-arm: -26, far-forearm: 122 } }
        greta: { show: { face: gazing }, turn: { head: -6 } }
      line 1:
        - mama: { talk, bounce }
        - mama: { talk, show: { face: eager } }
          tale: { appear, settle }
          length: 0.6
        - man: { appear, tremble }
          martin: appear
          cloak: appear
          camera: { at: [760, 320], zoom: 1.5 }
        - cloak: { jump: [895, 330], vanish }
          martin: nod
          length: 0.8
        - man: settle
          length: 0.7
      line 2:
        - greta: { settle, wobble }
          camera: { at: [640, 650], zoom: 1.5 }
        - greta: { talk, shake }
          length: 1.6
        - mama: { shake, show: { face: tender } }
          camera: settle
          length: 0.7

  - backdrop: lantern-street
    cast:
      mama:
        puppet: lantern-mama
        at: [60, 700]
        size: 0.62
        show: { face: singing }
        turn: { near-arm: 12, near-forearm: -16, far-arm: -14, far-forearm: -12 }
      jonas:
        puppet: lantern-friend-jonas
        at: [372, 640]
        size: 0.42
        show: { face: singing }
        turn: { near-leg: 16, far-leg: -16, far-arm: -38, far-forearm: -58, near-arm: 12, near-forearm: -16 }
      jonas-lantern:
        prop: lantern-on-stick
        at: [421, 583]
        size: 0.42
        on: jonas.far-hand
        show: { lantern: paper }
      horse:
        puppet: lantern-white-horse
        at: [945, 740]
        size: 0.76
        turn: { far-back-leg: -16, near-front-leg: -16, near-back-leg: 16, far-front-leg: 16 }
      martin:
        puppet: lantern-saint-martin
        at: [934, 625]
        size: 0.7
        on: horse
        show: { pose: riding }
        turn: { near-arm: -22, near-forearm: -62, far-arm: -38, far-forearm: -58 }
      ida:
        puppet: lantern-friend-ida
        at: [232, 668]
        size: 0.42
        show: { face: happy }
        turn: { near-leg: -16, far-leg: 16, far-arm: -38, far-forearm: -58, near-arm: 12, near-forearm: -16 }
      ida-lantern:
        prop: lantern-on-stick
        at: [281, 611]
        size: 0.42
        on: ida.far-hand
        show: { lantern: star }
      emil:
        puppet: lantern-emil
        at: [170, 885]
        size: 0.88
        show: { face: eager }
        turn: { near-leg: 18, far-leg: -18, far-arm: -38, far-forearm: -58, near-arm: 12, near-forearm: -16 }
      emil-lantern:
        prop: lantern-on-stick
        at: [273, 792]
        size: 0.76
        on: emil.far-hand
        show: { lantern: fish }
      greta:
        puppet: lantern-greta
        at: [520, 885]
        size: 1.15
        show: { face: singing }
        turn: { head: -8, near-leg: 22, far-leg: -28, near-arm: 50, near-forearm: -98, far-arm: -38, far-forearm: -58 }
      greta-lantern:
        prop: lantern-on-stick
        at: [655, 730]
        size: 0.95
        on: greta.far-hand
        show: { lantern: moon }
      song:
        prop: lantern-song
        at: [540, 450]
    film:
      start:
        horse: { at: [600, 740], turn: { far-back-leg: 0, near-front-leg: 0, near-back-leg: 0, far-front-leg: 0 } }
        greta: { at: [170, 885], show: { face: eager }, turn: { near-leg: 0, far-leg: 0 } }
        emil: { at: [-180, 885], turn: { near-leg: 0, far-leg: 0 } }
        ida: { at: [-68, 668], turn: { near-leg: 0, far-leg: 0 } }
        jonas: { at: [60, 640], turn: { near-leg: 0, far-leg: 0 } }
        mama: { at: [-240, 700] }
        song: { hidden: true, at: [440, 520] }
      line 1:
        - horse: { walk: [730, 740], nod }
          greta: { walk: [290, 885] }
          emil: { walk: [-60, 885] }
          jonas: { walk: [160, 640] }
          ida: { walk: [32, 668] }
        - greta: { walk: [410, 885] }
          horse: { walk: [850, 740] }
          emil: { walk: [60, 885] }
          ida: { walk: [132, 668] }
          jonas: { walk: [260, 640] }
          mama: { walk: [-40, 700] }
          greta-lantern: { wave: lantern }
          emil-lantern: { wave: lantern }
          jonas-lantern: { wave: lantern }
          length: 1.4
      line 2:
        - greta: { walk: [520, 885] }
          horse: { walk: [945, 740] }
          emil: { walk: [170, 885] }
          ida: { walk: [232, 668] }
          jonas: { walk: [372, 640] }
          mama: { walk: [60, 700] }
        - greta: { talk, walk, show: { face: singing } }
          song: { appear, settle }
          jonas: talk
          mama: talk
          ida: talk
          greta-lantern: { wave: lantern }
          camera: { at: [680, 600], zoom: 1.4 }
          length: 1.6

  - backdrop: lantern-dark-corner
    camera: { at: [500, 640], zoom: 1.65 }
    cast:
      puddle:
        prop: lantern-puddle
        at: [520, 845]
      stick:
        prop: lantern-on-stick
        at: [180, 872]
        size: 0.7
        tilt: 62
        show: { lantern: none }
      emil:
        puppet: lantern-emil
        at: [310, 892]
        size: 1.15
        show: { pose: sitting, face: crying, far-hand: open }
        turn: { head: 8, near-arm: 8, near-forearm: -112, far-arm: -62, far-forearm: -30 }
      fish:
        prop: lantern-fallen-fish
        at: [575, 842]
        size: 1.05
      splash:
        prop: lantern-splash
        at: [575, 800]
      greta:
        puppet: lantern-greta
        at: [760, 780]
        size: 0.9
        flip: true
        show: { face: surprised, hugging: moon }
        turn: { near-arm: -14, near-forearm: -44, far-arm: -62, far-forearm: -22 }
    film:
      start:
        emil: { at: [200, 820], show: { pose: standing, face: eager, far-hand: closed }, turn: { head: 0, near-arm: 12, near-forearm: -16, far-arm: -38, far-forearm: -58 } }
        stick: { at: [335, 695], tilt: 0 }
        fish: { at: [425, 635], size: 0.8, show: { light: on } }
        splash: { hidden: true, size: 0.4 }
        greta: { flip: false, show: { face: singing } }
      line 1:
        - emil: { jump, settle, show: { face: scared, near-hand: open }, turn: { near-arm: 98, near-forearm: 34, far-arm: -102, far-forearm: -34 } }
          fish: { jump: [575, 842], size: 1.05 }
          stick: { fall, settle }
          length: 0.7
        - splash: { appear, settle }
          fish: wobble
          camera: tremble
          length: 0.7
        - greta: settle
          emil: { show: { face: sad, near-hand: closed }, turn: { near-arm: 12, near-forearm: -16, far-arm: -45, far-forearm: -48 } }
        - fish: { show: { light: out } }
          splash: vanish
      line 2:
        - fish: wobble
          camera: { at: [450, 700], zoom: 2.1 }
        - emil: talk
          length: 1.3
        - emil: { settle, tremble }

  - backdrop: lantern-dark-corner
    camera: { at: [620, 520], zoom: 1.1 }
    cast:
      horse:
        puppet: lantern-white-horse
        at: [1030, 690]
        size: 0.42
        turn: { far-back-leg: -14, near-front-leg: -14, near-back-leg: 14, far-front-leg: 14 }
      martin:
        puppet: lantern-saint-martin
        at: [1024, 627]
        size: 0.39
        on: horse
        show: { pose: riding }
        turn: { near-arm: -22, near-forearm: -62, far-arm: -38, far-forearm: -58 }
      puddle:
        prop: lantern-puddle
        at: [335, 790]
        size: 0.65
      emil:
        puppet: lantern-emil
        at: [215, 817]
        size: 0.78
        show: { pose: sitting, face: sad }
        turn: { head: 12, near-arm: 8, near-forearm: -112, far-arm: -14, far-forearm: -12 }
      fish:
        prop: lantern-fallen-fish
        at: [365, 785]
        size: 0.65
      greta:
        puppet: lantern-greta
        at: [760, 880]
        size: 1.45
        flip: true
        show: { face: worried }
        turn: { head: 4, near-arm: 8, near-forearm: -112, far-arm: -38, far-forearm: -58 }
      greta-lantern:
        prop: lantern-on-stick
        at: [590, 684]
        size: 1.2
        flip: true
        on: greta.far-hand
        show: { lantern: moon }
    film:
      start:
        horse: { at: [880, 720], size: 0.6, turn: { far-back-leg: 0, near-front-leg: 0, near-back-leg: 0, far-front-leg: 0 } }
        greta: { at: [680, 880], flip: false, show: { face: smiling }, turn: { near-arm: 12, near-forearm: -16 } }
      line 1:
        - horse: { walk: [1030, 690], size: 0.42 }
          length: 1.3
        - greta: { walk: [760, 880] }
          horse: { walk: [1200, 695] }
        - greta: { show: { face: thinking } }
          horse: { walk: [1380, 690] }
      line 2:
        - greta: { flip: true, show: { face: tender }, turn: { head: -8 } }
          greta-lantern: { wave: lantern }
          camera: { at: [640, 560], zoom: 1.6 }
          length: 1.3
        - emil: tremble
          greta: settle
          camera: { at: [330, 640], zoom: 1.7 }
          length: 1.3
        - greta: { show: { face: sad } }
          camera: settle
          length: 0.7

  - backdrop: lantern-dark-corner
    camera: { at: [570, 590], zoom: 1.5 }
    cast:
      mama:
        puppet: lantern-mama
        at: [615, 800]
        size: 0.98
        flip: true
        show: { face: tender }
        turn: { body: 14, head: 4, near-arm: -1, near-forearm: -91, far-arm: 25, far-forearm: -113 }
      emil:
        puppet: lantern-emil
        at: [290, 870]
        size: 1.05
        show: { face: surprised }
        turn: { head: -8, near-arm: 8, near-forearm: -112, far-arm: -20, far-forearm: -50 }
      emil-lantern:
        prop: lantern-on-stick
        at: [395, 797]
        size: 0.92
        on: emil.far-hand
        show: { lantern: half }
      greta:
        puppet: lantern-greta
        at: [840, 880]
        size: 1.15
        flip: true
        show: { face: tender, far-hand: open }
        turn: { head: 4, near-arm: -22, near-forearm: -62, far-arm: -45, far-forearm: -48 }
      kept:
        prop: lantern-moon-half
        at: [690, 690]
        size: 0.92
        flip: true
      given:
        prop: lantern-moon-half
        at: [700, 690]
        size: 0.92
        hidden: true
      moon:
        prop: lantern-moon
        at: [695, 690]
        size: 0.92
        hidden: true
    film:
      start:
        moon: { hidden: false }
        kept: { hidden: true }
        emil-lantern: { show: { lantern: none } }
        emil: { show: { face: sad }, turn: { head: 10 } }
        mama: { turn: { body: 0, far-arm: -14, far-forearm: -12 } }
        greta: { show: { face: keen } }
        camera: { at: [740, 660], zoom: 2.1 }
      line 1:
        - moon: wobble
          greta: nod
        - moon: vanish
          length: 0.3
        - kept: { appear, move: [650, 690] }
          given: { appear, move: [740, 690] }
          greta: { show: { face: surprised } }
          length: 1.2
        - kept: pulse
          given: pulse
          greta: { show: { face: happy } }
      line 2:
        - given: { jump: [495, 660], vanish }
          kept: settle
          mama: settle
          camera: settle
        - emil-lantern: { show: { lantern: half } }
          mama: { wave: far-hand }
          length: 0.6
        - emil: { settle, talk }
          greta: settle
          length: 1.2
        - greta: nod
          emil: { bounce, show: { face: happy } }
          length: 0.8

  - backdrop: lantern-street
    camera: { at: [600, 560], zoom: 1.25 }
    cast:
      horse:
        puppet: lantern-white-horse
        at: [640, 625]
        size: 0.22
      martin:
        puppet: lantern-saint-martin
        at: [637, 591]
        size: 0.2
        on: horse
        show: { pose: riding }
        turn: { near-arm: -22, near-forearm: -62, far-arm: -38, far-forearm: -58 }
      jonas:
        puppet: lantern-friend-jonas
        at: [530, 650]
        size: 0.24
        turn: { far-arm: -38, far-forearm: -58, near-arm: 12, near-forearm: -16 }
      jonas-lantern:
        prop: lantern-on-stick
        at: [558, 618]
        size: 0.26
        on: jonas.far-hand
        show: { lantern: paper }
      emil:
        puppet: lantern-emil
        at: [490, 860]
        size: 1.08
        flip: true
        show: { face: singing, near-hand: open }
        turn: { head: -6, near-leg: 16, far-leg: -16, near-arm: 62, near-forearm: 40, far-arm: -38, far-forearm: -58 }
      emil-lantern:
        prop: lantern-on-stick
        at: [364, 746]
        flip: true
        on: emil.far-hand
        show: { lantern: half }
      greta:
        puppet: lantern-greta
        at: [700, 850]
        size: 1.15
        show: { face: happy }
        turn: { head: -6, near-leg: 34, far-leg: -26, near-arm: 52, near-forearm: 8, far-arm: -38, far-forearm: -58 }
      greta-lantern:
        prop: lantern-on-stick
        at: [835, 695]
        size: 1.02
        on: greta.far-hand
        show: { lantern: half }
      song:
        prop: lantern-song
        at: [520, 420]
    film:
      start:
        greta: { at: [680, 780], size: 0.95, show: { face: singing }, turn: { near-leg: 0, far-leg: 0 } }
        emil: { at: [505, 790], size: 0.9, turn: { near-leg: 0, far-leg: 0 } }
        song: { hidden: true, at: [520, 500] }
      line 1:
        - greta: { walk: [700, 850], size: 1.15 }
          emil: { walk: [490, 860], size: 1.08 }
          horse: walk
          jonas: walk
        - greta: { talk, walk }
          emil: { talk, walk }
          song: { appear, settle }
          length: 1.5
      line 2:
        - greta: { hop, show: { face: happy } }
        - emil: { hop, show: { face: happy } }
          greta: hop
        - greta-lantern: { wave: lantern }
          emil-lantern: { wave: lantern }
          greta: bounce
          camera: { at: [600, 450], zoom: 1 }
          length: 1.5

  - backdrop: lantern-bonfire
    camera: { at: [620, 520], zoom: 1.1 }
    cast:
      martin:
        puppet: lantern-saint-martin
        at: [1010, 860]
        size: 1.12
        flip: true
        show: { face: happy }
        turn: { body: 3, head: 5, near-arm: 8, near-forearm: -112, far-arm: -14, far-forearm: -12 }
      mama:
        puppet: lantern-mama
        at: [440, 705]
        size: 0.7
        show: { face: content }
        turn: { far-arm: -85, far-forearm: -45, near-arm: 12, near-forearm: -16 }
      emil-lantern:
        prop: lantern-on-stick
        at: [550, 479]
        size: 0.7
        on: mama.far-hand
        show: { lantern: half }
      emil:
        puppet: lantern-emil
        at: [390, 885]
        size: 1.02
        show: { face: eager, far-hand: open }
        turn: { near-arm: 8, near-forearm: -112, far-arm: -45, far-forearm: -48 }
      greta-lantern:
        prop: lantern-on-stick
        at: [725, 775]
        size: 0.95
        on: greta
        show: { lantern: half }
      greta:
        puppet: lantern-greta
        at: [680, 885]
        size: 1.15
        flip: true
        show: { face: eager }
        turn: { near-arm: -30, near-forearm: -40, far-arm: -85, far-forearm: -45 }
      head:
        prop: lantern-bread-man
        at: [540, 638]
        show: { piece: head }
      feet:
        prop: lantern-bread-man
        at: [592, 800]
        show: { piece: feet }
      bread:
        prop: lantern-bread-man
        at: [830, 540]
        hidden: true
    film:
      start:
        head: { hidden: true }
        feet: { hidden: true }
        martin: { show: { face: smiling }, turn: { far-arm: -14, far-forearm: -12 } }
        greta: { flip: false, show: { face: gazing }, turn: { far-arm: -38, far-forearm: -58 } }
        emil: { show: { face: smiling, far-hand: closed }, turn: { far-arm: -14, far-forearm: -12 } }
      line 1:
        - martin: { nod, show: { face: tender } }
        - martin: { talk, show: { far-hand: pointing }, turn: { far-arm: -82, far-forearm: -12 } }
          greta-lantern: { wave: lantern }
        - martin: { talk, wave: cloak, show: { face: happy } }
          greta: { bounce, show: { face: happy } }
      line 2:
        - martin: { show: { far-hand: open }, turn: { far-arm: -45, far-forearm: -48 } }
          bread: appear
          length: 0.6
        - bread: { jump: [550, 640] }
          greta: settle
          martin: settle
        - bread: { tremble, vanish }
          length: 0.5
        - head: appear
          feet: appear
          greta: talk
          emil: { settle, bounce }
          length: 1.5

  - backdrop: lantern-bonfire
    camera: { at: [760, 440], zoom: 1.38 }
    cast:
      moon:
        prop: lantern-silver-moon
        at: [990, 240]
        size: 1.05
      greta:
        puppet: lantern-greta
        at: [640, 850]
        size: 1.3
        show: { face: gazing }
        turn: { head: -12, near-arm: 42, near-forearm: 30, far-arm: -38, far-forearm: -58 }
      greta-lantern:
        prop: lantern-on-stick
        at: [488, 705]
        size: 0.85
        flip: true
        on: greta.near-hand
        show: { lantern: half }
      feet:
        prop: lantern-bread-man
        at: [792, 668]
        size: 0.95
        on: greta.far-hand
        show: { piece: feet }
      emil:
        puppet: lantern-emil
        at: [920, 820]
        size: 1.3
        show: { face: chewing, far-hand: pointing }
        turn: { body: -6, head: -16, near-arm: 8, near-forearm: -112, far-arm: -112, far-forearm: -34 }
      head:
        prop: lantern-bread-man
        at: [960, 687]
        size: 0.9
        on: emil.near-hand
        show: { piece: head }
    film:
      start:
        emil: { show: { face: munching, far-hand: closed }, turn: { head: 0, far-arm: -14, far-forearm: -12 } }
        greta: { show: { face: munching }, turn: { head: 4 } }
        camera: { at: [760, 620], zoom: 1.9 }
      line 1:
        - emil: talk
        - emil: settle
        - moon: pulse
          camera: settle
          length: 1.6
      line 2:
        - emil: { talk, wave: far-hand, show: { face: gazing } }
          greta: settle
        - emil: talk
          moon: pulse
          length: 1.5
        - greta: { bounce, show: { face: happy } }
          greta-lantern: { wave: lantern }
          emil: { show: { face: happy } }
