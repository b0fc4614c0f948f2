cover:
  backdrop: turnip-cabbage-patch
  show: { time: sunset }
  cast:
    turnip:
      prop: turnip-giant
      at: [610, 850]
      size: 1.5
    grandpa:
      puppet: turnip-grandpa
      at: [205, 940]
      size: 1.35
      show: { face: happy, far-hand: open }
      turn: { head: -6, near-arm: 50, near-forearm: -98, far-arm: -102, far-forearm: -34 }
    tanya:
      puppet: turnip-tanya
      at: [1030, 900]
      size: 1.4
      flip: true
      show: { face: gazing, far-hand: open }
      turn: { head: -8, near-arm: 50, near-forearm: -98, far-arm: -102, far-forearm: -34 }
    snail:
      puppet: turnip-snail
      at: [590, 500]
      size: 1.15
      show: { pose: leaping, face: eager }

pages:
  - backdrop: turnip-garden
    show: { time: morning }
    camera: { at: [720, 520], zoom: 1.2 }
    cast:
      can:
        prop: turnip-can
        at: [330, 810]
      turnip:
        prop: turnip-giant
        at: [880, 800]
        size: 1.12
      grandpa:
        puppet: turnip-grandpa
        at: [510, 820]
        show: { face: surprised, near-hand: open, far-hand: open }
        turn: { head: -12, body: -6, near-arm: 62, near-forearm: 40, far-arm: -102, far-forearm: -34 }
      seed:
        prop: turnip-seed
        at: [700, 790]
        size: 1.2
        hidden: true
    film:
      start:
        turnip: { hidden: true, size: 0.08, at: [760, 800] }
        grandpa: { at: [600, 820], show: { face: tender, near-hand: closed }, turn: { body: 16, head: 10, near-arm: 50, near-forearm: -98, far-arm: -45, far-forearm: -48 } }
        seed: { at: [752, 655], hidden: false }
        camera: { at: [690, 620], zoom: 1.7 }
      line 1:
        - seed: { fall: [760, 795] }
          grandpa: nod
        - seed: vanish
          turnip: { appear, size: 0.16 }
          length: 0.7
        - grandpa: { talk, wave: far-forearm, show: { face: eager }, turn: { body: 4, near-arm: 8, near-forearm: -112 } }
          length: 1.6
      line 2:
        - turnip: { size: 0.42, move: [790, 800], wobble }
          grandpa: { show: { face: happy } }
        - turnip: { size: 0.75, move: [840, 800], wobble }
          grandpa: { walk: [510, 820], show: { face: gazing }, turn: { head: -8 } }
          camera: settle
        - turnip: { settle, wave: leaves }
        - grandpa: { settle, bounce }

  - backdrop: turnip-garden
    show: { time: morning }
    camera: { at: [760, 530], zoom: 1.4 }
    cast:
      snail:
        puppet: turnip-snail
        at: [425, 530]
        size: 0.42
        show: { face: calling }
      call:
        prop: turnip-call
        at: [470, 490]
        size: 0.55
        on: snail
      turnip:
        prop: turnip-giant
        at: [990, 800]
        show: { stalk: pulled }
      grandpa:
        puppet: turnip-grandpa
        at: [685, 812]
        show: { face: straining }
        turn: { body: -14, head: -4, near-leg: -14, far-leg: -26, near-arm: -42, near-forearm: -75, far-arm: -33, far-forearm: -100 }
    film:
      start:
        grandpa: { at: [590, 812], show: { face: keen }, turn: { body: 0, near-leg: 0, far-leg: 0, near-arm: 12, near-forearm: -16, far-arm: -14, far-forearm: -12 } }
        turnip: { show: { stalk: free } }
        snail: { at: [455, 482], size: 0.28, show: { face: smiling } }
        call: { hidden: true }
      line 1:
        - grandpa: { walk, settle, show: { face: keen } }
          turnip: { show: { stalk: pulled } }
        - snail: { move: [440, 508], size: 0.35 }
          camera: { at: [520, 500], zoom: 2 }
        - snail: { settle, talk }
          call: { appear, pulse }
          length: 1.6
      line 2:
        - grandpa: { talk, show: { face: straining }, turn: { body: -22 } }
          camera: settle
          call: vanish
          turnip: { turn: { root: -4 } }
        - grandpa: { turn: { body: -8 } }
          turnip: { turn: { root: 1 } }
          length: 0.5
        - grandpa: { tremble, turn: { body: -22 } }
          turnip: { wave: leaves, turn: { root: -4 } }
        - turnip: { turn: { root: 0 } }
          grandpa: { show: { face: surprised }, turn: { body: -12 } }
        - grandpa: { shake, show: { face: worried } }
          length: 1.3

  - backdrop: turnip-garden
    show: { time: noon }
    camera: { at: [680, 520], zoom: 1.15 }
    cast:
      snail:
        puppet: turnip-snail
        at: [262, 628]
        size: 0.52
        show: { face: calling }
      call:
        prop: turnip-call
        at: [322, 580]
        size: 0.65
        on: snail
      turnip:
        prop: turnip-giant
        at: [980, 810]
        size: 1.04
        show: { stalk: pulled }
      grandpa:
        puppet: turnip-grandpa
        at: [663, 822]
        size: 1.04
        show: { face: straining }
        turn: { body: -14, head: -4, near-leg: -14, far-leg: -26, near-arm: -42, near-forearm: -75, far-arm: -32, far-forearm: -100 }
      grandma:
        puppet: turnip-grandma
        at: [538, 831]
        size: 1.04
        show: { face: straining }
        turn: { body: -13, head: -8, skirt: -8, near-leg: -14, far-leg: -24, near-arm: -20, near-forearm: -63, far-arm: 22, far-forearm: -121 }
    film:
      start:
        grandma: { at: [250, 830], show: { face: eager, far-hand: open }, turn: { body: 0, skirt: 0, near-leg: 0, far-leg: 0, near-arm: 12, near-forearm: -16, far-arm: -45, far-forearm: -48 } }
        grandpa: { show: { face: worried } }
        snail: { at: [330, 580], size: 0.44, show: { face: keen } }
        call: { hidden: true }
      line 1:
        - grandma: { walk, settle, show: { face: keen } }
          grandpa: { show: { face: smiling } }
          length: 1.5
        - snail: { settle, talk }
          call: { appear, pulse }
          camera: { at: [420, 580], zoom: 1.6 }
          length: 1.6
      line 2:
        - grandpa: { talk, show: { face: straining }, turn: { body: -22 } }
          grandma: { talk, show: { face: straining }, turn: { body: -22 } }
          camera: settle
          call: vanish
          turnip: { turn: { root: -4 } }
        - grandpa: { turn: { body: -8 } }
          grandma: { turn: { body: -8 } }
          turnip: { turn: { root: 1 } }
          length: 0.5
        - grandpa: { tremble, turn: { body: -22 } }
          grandma: { tremble, turn: { body: -22 } }
          turnip: { wave: leaves, turn: { root: -4 } }
        - turnip: { turn: { root: 0 } }
          grandpa: { show: { face: surprised }, turn: { body: -12 } }
          grandma: { show: { face: surprised }, turn: { body: -12 } }
        - grandpa: { shake, show: { face: worried } }
          grandma: { shake, show: { face: worried } }
          length: 1.3

  - backdrop: turnip-cabbage-patch
    show: { time: noon }
    cast:
      turnip:
        prop: turnip-giant
        at: [1060, 690]
        size: 1.05
        show: { stalk: pulled }
      grandpa:
        puppet: turnip-grandpa
        at: [740, 703]
        size: 1.05
        show: { face: straining }
        turn: { body: -14, head: -4, near-leg: -14, far-leg: -26, near-arm: -42, near-forearm: -75, far-arm: -33, far-forearm: -100 }
      grandma:
        puppet: turnip-grandma
        at: [614, 711]
        size: 1.05
        show: { face: straining }
        turn: { body: -13, head: -8, skirt: -8, near-leg: -14, far-leg: -24, near-arm: -19, near-forearm: -64, far-arm: 23, far-forearm: -122 }
      tanya:
        puppet: turnip-tanya
        at: [480, 719]
        size: 1.05
        show: { face: straining }
        turn: { body: -10, head: -12, skirt: -8, near-leg: -14, far-leg: -26, near-arm: -35, near-forearm: -38, far-arm: 2, far-forearm: -105 }
      snail:
        puppet: turnip-snail
        at: [150, 830]
        size: 0.85
        show: { face: calling }
        turn: { head: -6 }
      call:
        prop: turnip-call
        at: [252, 765]
        size: 0.8
        on: snail
    film:
      start:
        tanya: { at: [300, 690], show: { face: happy, near-hand: open, far-hand: open }, turn: { body: 0, skirt: 0, near-leg: 0, far-leg: 0, near-arm: 62, near-forearm: 40, far-arm: -62, far-forearm: -40 } }
        grandpa: { show: { face: smiling } }
        grandma: { show: { face: smiling } }
        snail: { at: [40, 850], show: { face: keen } }
        call: { hidden: true }
        camera: { at: [640, 480], zoom: 1.4 }
      line 1:
        - tanya: { hop, settle, show: { face: keen } }
          length: 1.5
        - snail: { settle, talk }
          call: { appear, pulse }
          camera: settle
          length: 1.6
      line 2:
        - grandma: { talk, show: { face: straining }, turn: { body: -22 } }
          grandpa: { talk, show: { face: straining }, turn: { body: -22 } }
          tanya: { talk, show: { face: straining }, turn: { body: -22 } }
          camera: { at: [760, 450], zoom: 1.3 }
          call: vanish
          turnip: { turn: { root: -4 } }
        - grandma: { turn: { body: -8 } }
          grandpa: { turn: { body: -8 } }
          tanya: { turn: { body: -8 } }
          turnip: { turn: { root: 1 } }
          length: 0.5
        - grandma: { tremble, turn: { body: -22 } }
          grandpa: { tremble, turn: { body: -22 } }
          tanya: { tremble, turn: { body: -22 } }
          turnip: { wave: leaves, turn: { root: -4 } }
        - turnip: { turn: { root: 0 } }
          grandma: { show: { face: surprised }, turn: { body: -12 } }
          grandpa: { show: { face: surprised }, turn: { body: -12 } }
          tanya: { show: { face: surprised }, turn: { body: -12 } }
        - grandma: { shake, show: { face: worried } }
          grandpa: { shake, show: { face: worried } }
          tanya: { shake, show: { face: worried } }
          length: 1.3

  - backdrop: turnip-garden
    show: { time: afternoon }
    cast:
      turnip:
        prop: turnip-giant
        at: [1050, 715]
        show: { stalk: pulled }
      grandpa:
        puppet: turnip-grandpa
        at: [745, 727]
        show: { face: straining }
        turn: { body: -14, head: -4, near-leg: -14, far-leg: -26, near-arm: -42, near-forearm: -75, far-arm: -33, far-forearm: -100 }
      grandma:
        puppet: turnip-grandma
        at: [625, 735]
        show: { face: straining }
        turn: { body: -13, head: -8, skirt: -8, near-leg: -14, far-leg: -24, near-arm: -19, near-forearm: -64, far-arm: 22, far-forearm: -121 }
      tanya:
        puppet: turnip-tanya
        at: [498, 743]
        show: { face: straining }
        turn: { body: -10, head: -12, skirt: -8, near-leg: -14, far-leg: -26, near-arm: -33, near-forearm: -41, far-arm: 2, far-forearm: -105 }
      goat:
        puppet: turnip-goat
        at: [292, 751]
        size: 0.86
        show: { face: straining }
        turn: { head: 20, near-front-leg: -20, far-front-leg: -20, near-back-leg: -14, far-back-leg: -14 }
      sash:
        prop: turnip-sash
        at: [466, 636]
        on: tanya
      snail:
        puppet: turnip-snail
        at: [170, 880]
        size: 0.85
        show: { face: calling }
        turn: { head: -8 }
      call:
        prop: turnip-call
        at: [272, 818]
        size: 0.8
        on: snail
    film:
      start:
        goat: { at: [-160, 775], show: { face: eager }, turn: { head: 0 } }
        grandpa: { show: { face: smiling } }
        grandma: { show: { face: smiling } }
        tanya: { show: { face: smiling } }
        snail: { at: [50, 885], show: { face: tired } }
        call: { hidden: true }
        sash: { hidden: true }
        camera: { at: [420, 580], zoom: 1.45 }
      line 1:
        - goat: { run, settle, show: { face: keen } }
          tanya: { show: { face: happy } }
          length: 1.3
        - goat: { nod, show: { face: straining } }
          sash: appear
          length: 0.5
        - snail: { settle, talk }
          call: { appear, pulse }
          length: 1.6
      line 2:
        - grandma: { talk, show: { face: straining }, turn: { body: -22 } }
          grandpa: { talk, show: { face: straining }, turn: { body: -22 } }
          tanya: { talk, show: { face: straining }, turn: { body: -22 } }
          camera: settle
          call: vanish
          turnip: { turn: { root: -4 } }
          goat: { tremble, show: { face: straining } }
        - grandma: { turn: { body: -8 } }
          grandpa: { turn: { body: -8 } }
          tanya: { turn: { body: -8 } }
          turnip: { turn: { root: 1 } }
          length: 0.5
        - grandma: { tremble, turn: { body: -22 } }
          grandpa: { tremble, turn: { body: -22 } }
          tanya: { tremble, turn: { body: -22 } }
          turnip: { wave: leaves, turn: { root: -4 } }
          goat: tremble
        - turnip: { turn: { root: 0 } }
          grandma: { show: { face: surprised }, turn: { body: -12 } }
          grandpa: { show: { face: surprised }, turn: { body: -12 } }
          tanya: { show: { face: surprised }, turn: { body: -12 } }
        - grandma: { shake, show: { face: worried } }
          grandpa: { shake, show: { face: worried } }
          tanya: { shake, show: { face: worried } }
          goat: { shake, show: { face: worried } }
          length: 1.3

  - backdrop: turnip-cabbage-patch
    show: { time: sunset }
    camera: { at: [680, 540], zoom: 1.1 }
    cast:
      turnip:
        prop: turnip-giant
        at: [1010, 640]
        size: 0.95
      goat:
        puppet: turnip-goat
        at: [290, 714]
        size: 0.85
        show: { pose: lying, face: tired }
        turn: { head: 14, near-ear: -30, far-ear: 30 }
      grandma:
        puppet: turnip-grandma
        at: [760, 798]
        size: 0.95
        flip: true
        show: { pose: sitting, face: tired }
        turn: { body: -12, head: -8, near-arm: 55, near-forearm: -60, far-arm: -14, far-forearm: -12 }
      tanya:
        puppet: turnip-tanya
        at: [600, 886]
        flip: true
        show: { pose: sitting, face: surprised }
        turn: { head: 8, near-arm: 55, near-forearm: -60, far-arm: -14, far-forearm: -12 }
      grandpa:
        puppet: turnip-grandpa
        at: [1000, 985]
        size: 1.15
        flip: true
        show: { pose: sitting, face: sad, far-hand: open }
        turn: { body: -4, head: 8, near-arm: 8, near-forearm: -112, far-arm: -45, far-forearm: -48 }
      snail:
        puppet: turnip-snail
        at: [330, 860]
        size: 1.05
        show: { face: keen }
    film:
      start:
        snail: { at: [-130, 880], show: { face: tired } }
        grandpa: { at: [1000, 895], show: { face: tired, near-hand: open }, turn: { near-arm: 98, near-forearm: 34, far-arm: -102, far-forearm: -34 } }
        grandma: { at: [760, 728], show: { near-hand: open, far-hand: open }, turn: { near-arm: 98, near-forearm: 34, far-arm: -102, far-forearm: -34 } }
        tanya: { at: [600, 816], show: { face: tired, near-hand: open, far-hand: open }, turn: { near-arm: 98, near-forearm: 34, far-arm: -102, far-forearm: -34 } }
        goat: { at: [290, 674] }
      line 1:
        - grandpa: { fall: [1000, 985], show: { near-hand: closed, far-hand: closed }, turn: { near-arm: 12, near-forearm: -16, far-arm: -14, far-forearm: -12 } }
          grandma: { fall, settle }
          tanya: { fall: [600, 886], show: { near-hand: closed, far-hand: closed }, turn: { near-arm: 55, near-forearm: -60, far-arm: -14, far-forearm: -12 } }
          goat: { fall, settle }
          length: 0.6
        - grandma: wobble
          tanya: wobble
          goat: wobble
        - grandpa: { settle, talk, shake }
          camera: { at: [820, 600], zoom: 1.5 }
          length: 2
      line 2:
        - snail: { move: [330, 860], talk }
          camera: { at: [450, 660], zoom: 1.6 }
          tanya: settle
          length: 1.4
        - snail: { settle, talk, bounce }
        - tanya: { show: { face: happy, near-hand: open, far-hand: open }, turn: { near-arm: 98, near-forearm: 34, far-arm: -102, far-forearm: -34 } }
          grandpa: { nod, show: { face: eager } }
          grandma: { nod, show: { face: eager } }
          goat: { nod, show: { face: eager } }
          camera: settle

  - backdrop: turnip-garden
    show: { time: sunset }
    cast:
      hole:
        prop: turnip-hole
        at: [980, 790]
      clods:
        prop: turnip-clods
        at: [980, 780]
      turnip:
        prop: turnip-giant
        at: [1030, 790]
        size: 0.94
        hidden: true
        show: { stalk: pulled }
      loose:
        prop: turnip-giant
        at: [1000, 565]
        size: 0.94
        tilt: -10
        show: { place: out }
      grandpa:
        puppet: turnip-grandpa
        at: [755, 780]
        size: 0.94
        tilt: -16
        show: { pose: leaping, face: happy, near-hand: open, far-hand: open }
        turn: { near-leg: -30, far-leg: -55, near-arm: -30, near-forearm: -55, far-arm: -102, far-forearm: -34 }
      grandma:
        puppet: turnip-grandma
        at: [595, 790]
        size: 0.94
        tilt: -16
        show: { pose: leaping, face: happy, near-hand: open, far-hand: open }
        turn: { skirt: -12, near-leg: -24, far-leg: -44, near-arm: -30, near-forearm: -55, far-arm: -45, far-forearm: -48 }
      tanya:
        puppet: turnip-tanya
        at: [480, 835]
        size: 0.94
        tilt: -14
        show: { pose: leaping, face: happy, near-hand: open, far-hand: open }
        turn: { skirt: -12, near-leg: -26, far-leg: -56, near-arm: -30, near-forearm: -55, far-arm: -45, far-forearm: -48 }
      snail:
        puppet: turnip-snail
        at: [100, 778]
        size: 0.7
        tilt: 4
        show: { pose: leaping, face: happy }
      goat:
        puppet: turnip-goat
        at: [265, 850]
        size: 0.75
        tilt: -4
        show: { pose: leaping, face: happy }
        turn: { head: -6, far-back-leg: -24, near-front-leg: -24, near-back-leg: 24, far-front-leg: 24 }
    film:
      start:
        turnip: { hidden: false }
        loose: { hidden: true, at: [1030, 790], tilt: 0, size: 0.94 }
        clods: { hidden: true, size: 0.4 }
        hole: { hidden: true }
        grandpa: { at: [743, 801], tilt: 0, show: { pose: standing, face: keen, near-hand: closed, far-hand: closed }, turn: { body: -14, near-leg: -14, far-leg: -26, near-arm: -42, near-forearm: -74, far-arm: -33, far-forearm: -100 } }
        grandma: { at: [630, 809], tilt: 0, show: { pose: standing, face: keen, near-hand: closed, far-hand: closed }, turn: { body: -13, near-leg: -14, far-leg: -24, near-arm: -20, near-forearm: -63, far-arm: 22, far-forearm: -121 } }
        tanya: { at: [511, 816], tilt: 0, show: { pose: standing, face: keen, near-hand: closed, far-hand: closed }, turn: { body: -10, near-leg: -14, far-leg: -26, near-arm: -33, near-forearm: -40, far-arm: 2, far-forearm: -104 } }
        goat: { at: [333, 824], tilt: 0, show: { pose: standing, face: keen }, turn: { head: 22, far-back-leg: 0, near-front-leg: 0, near-back-leg: 0, far-front-leg: 0, tail: -50 } }
        snail: { at: [110, 826], tilt: 0, show: { pose: creeping, face: keen } }
        camera: { at: [320, 690], zoom: 2 }
      line 1:
        - snail: { move: [182, 804] }
          length: 1.2
        - snail: { nod, show: { face: straining }, turn: { head: -8 } }
          goat: { wave: tail }
        - tanya: nod
          grandma: nod
          grandpa: nod
          goat: nod
          camera: settle
          length: 1.4
      line 2:
        - grandma: { talk, show: { face: straining }, turn: { body: -22 } }
          grandpa: { talk, show: { face: straining }, turn: { body: -22 } }
          tanya: { talk, show: { face: straining }, turn: { body: -22 } }
          snail: tremble
          turnip: { turn: { root: -4 } }
          goat: { tremble, show: { face: straining } }
        - grandma: { turn: { body: -8 } }
          grandpa: { turn: { body: -8 } }
          tanya: { turn: { body: -8 } }
          turnip: { turn: { root: 1 } }
          length: 0.5
        - grandma: { tremble, turn: { body: -22 } }
          grandpa: { tremble, turn: { body: -22 } }
          tanya: { tremble, turn: { body: -22 } }
          turnip: { wave: leaves, turn: { root: -4 } }
          goat: tremble
        - turnip: tremble
          camera: tremble
          length: 0.5
        - loose: appear
          hole: appear
          turnip: vanish
          length: 0.3
        - loose: { jump, settle }
          clods: { appear, settle }
          grandpa: { jump, settle }
          grandma: { jump, settle }
          tanya: { jump, settle }
          goat: { jump, settle }
          snail: { jump, settle }
          length: 0.8
        - grandma: { fall: [575, 922], tilt: 0, show: { pose: sitting }, turn: { near-leg: 0, far-leg: 0 } }
          grandpa: { fall: [725, 923], tilt: 0, show: { pose: sitting }, turn: { near-leg: 0, far-leg: 0 } }
          tanya: { fall: [470, 936], tilt: 0, show: { pose: sitting }, turn: { near-leg: 0, far-leg: 0 } }
          goat: { fall: [255, 860], tilt: 0, show: { pose: standing } }
          snail: { fall: [112, 800], tilt: 0, show: { pose: creeping } }
          loose: { fall: [1020, 740] }
          clods: vanish
          length: 0.4
        - grandma: bounce
          grandpa: bounce
          tanya: bounce
          goat: bounce
          snail: bounce
          length: 1.2

  - backdrop: turnip-kitchen
    cast:
      grandma:
        puppet: turnip-grandma
        at: [1075, 790]
        size: 1.05
        flip: true
        show: { face: happy }
        turn: { near-arm: 50, near-forearm: -98, far-arm: -85, far-forearm: -45 }
      spoon:
        prop: turnip-spoon
        at: [905, 492]
        tilt: -10
        on: grandma.far-hand
      goat:
        puppet: turnip-goat
        at: [440, 880]
        size: 0.8
        show: { face: eager }
        turn: { far-back-leg: -14, near-front-leg: -14, near-back-leg: 14, far-front-leg: 14 }
      tanya:
        puppet: turnip-tanya
        at: [620, 715]
        show: { face: happy, far-hand: pointing }
        turn: { near-arm: 8, near-forearm: -112, far-arm: -82, far-forearm: -12 }
      table:
        prop: turnip-soup-table
        at: [830, 860]
        size: 1.05
      snail-bowl:
        prop: turnip-bowl
        at: [1035, 715]
        size: 0.5
        show: { soup: full }
      snail:
        puppet: turnip-snail
        at: [955, 712]
        size: 0.8
        flip: true
        show: { face: happy }
      grandpa:
        puppet: turnip-grandpa
        at: [200, 820]
        size: 1.15
        show: { face: calling, far-hand: open }
        turn: { body: 8, head: -6, near-leg: 34, far-leg: -34, near-arm: 55, near-forearm: -60, far-arm: -85, far-forearm: -45 }
      bowl:
        prop: turnip-bowl
        at: [419, 492]
        size: 1.15
        on: grandpa.far-hand
    film:
      start:
        grandpa: { at: [-220, 820], turn: { near-leg: 0, far-leg: 0 } }
        snail: { show: { face: smiling } }
        camera: { at: [860, 560], zoom: 1.6 }
      line 1:
        - table: { wave: steam }
          grandma: { talk, wave: far-forearm }
        - tanya: { nod, show: { face: surprised } }
          goat: { show: { face: surprised } }
        - snail: { bounce, show: { face: happy } }
          camera: { at: [900, 600], zoom: 2 }
      line 2:
        - grandpa: { run: [200, 820] }
          camera: settle
          length: 1.4
        - grandpa: { talk, bounce, wave: near-forearm }
        - snail: { bounce, show: { face: happy } }
          tanya: { bounce, show: { face: happy } }
          goat: { bounce, show: { face: happy } }
          grandpa: { show: { face: happy } }
