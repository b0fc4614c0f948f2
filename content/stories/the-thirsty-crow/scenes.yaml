cover:
  backdrop: hut-yard
  camera: { at: [570, 490], zoom: 1.26 }
  cast:
    rocks:
      prop: rock-pile
      at: [410, 780]
      size: 0.8
    pot:
      prop: clay-pot
      at: [640, 800]
      size: 0.8
      show: { view: outside, water: high }
    pebbles:
      prop: pebble-heap
      at: [440, 812]
      size: 0.85
      show: { amount: many }
    kala:
      puppet: crow
      at: [440, 557]
      size: 0.9
      show: { face: smiling, beak: pebble, near-wing: spread, far-wing: spread }
      turn: { body: 14, head: 8, near-wing: -22, far-wing: 2 }
    chinni:
      puppet: sparrow
      at: [872, 806]
      size: 0.8
      flip: true
      show: { face: smiling }
      turn: { head: -14 }

pages:
  # 1. Kala flies over the cracked fields.
  - backdrop: dry-fields
    cast:
      shadow:
        prop: shy-shadow
        at: [716, 792]
      kala:
        puppet: crow
        at: [400, 530]
        size: 1.05
        show: { face: weary, beak: open, near-wing: spread, far-wing: spread, shadow: none }
        turn:
          body: 36
          head: -18
          tail: -48
          near-wing: -30
          far-wing: -8
          near-leg: 62
          far-leg: 66

  # 2. She finds Chinni in the dry pond.
  - backdrop: dry-pond
    camera: { at: [620, 505], zoom: 1.27 }
    cast:
      kala:
        puppet: crow
        at: [470, 770]
        size: 1.1
        show: { face: kind, beak: shut, far-wing: reaching }
        turn: { body: 6, head: 4, far-wing: 8 }
      chinni:
        puppet: sparrow
        at: [850, 806]
        size: 0.95
        flip: true
        show: { face: thirsty, beak: open, legs: tucked, shadow: none }
        turn: { head: -12, near-wing: -18, tail: -30, crest: -40 }

  # 3. She spots the pot.
  - backdrop: hut-yard
    cast:
      rocks:
        prop: rock-pile
        at: [410, 780]
        size: 0.8
      pot:
        prop: clay-pot
        at: [640, 800]
        size: 0.8
        show: { view: outside, water: low }
      pebbles:
        prop: pebble-heap
        at: [440, 812]
        size: 0.85
        show: { amount: many }
      glints:
        prop: glints
        at: [660, 526]
        size: 0.9
      kala:
        puppet: crow
        at: [420, 490]
        size: 0.66
        show: { face: amazed, beak: open, near-wing: spread, far-wing: spread, shadow: none }
        turn:
          body: 30
          head: -2
          tail: -20
          near-wing: -34
          far-wing: -4
          near-leg: 40
          far-leg: 50

  # 4. Her beak cannot reach the water.
  - backdrop: hut-yard
    camera: { at: [590, 570], zoom: 1.75 }
    cast:
      rocks:
        prop: rock-pile
        at: [410, 790]
        size: 0.8
      pot:
        prop: clay-pot
        at: [640, 800]
        size: 0.8
        show: { view: cut-away, water: low }
      kala:
        puppet: crow
        at: [486, 569]
        size: 0.7
        show: { face: worried, beak: open, shadow: none }
        turn: { body: 60, head: 7, tail: -18, near-wing: -8, near-leg: 62 }
      pot-rim:
        prop: clay-pot-rim
        at: [640, 800]
        size: 0.8

  # 5. She tumbles onto her tail.
  - backdrop: hut-yard
    camera: { at: [490, 630], zoom: 1.55 }
    cast:
      rocks:
        prop: rock-pile
        at: [70, 780]
        size: 0.8
      pot:
        prop: clay-pot
        at: [290, 796]
        size: 0.8
        show: { view: outside, water: low }
      dust:
        prop: dust-cloud
        at: [612, 846]
        size: 1.05
      kala:
        puppet: crow
        at: [520, 742]
        size: 0.72
        flip: true
        tilt: -78
        show: { face: dizzy, beak: open, near-wing: spread, shadow: none }
        turn: { head: 52, tail: -106, near-wing: 18, near-leg: -14, far-leg: -30 }
      stars:
        prop: dizzy-stars
        at: [716, 530]
        size: 0.7
        tilt: 16
      feather:
        prop: crow-feather
        at: [480, 570]
        size: 0.7
        tilt: -30
      second-feather:
        prop: crow-feather
        at: [570, 480]
        size: 0.55
        tilt: 40

  # 6. She kicks a pebble: plop!
  - backdrop: hut-yard
    camera: { at: [540, 520], zoom: 1.42 }
    cast:
      rocks:
        prop: rock-pile
        at: [410, 780]
        size: 0.8
      pot:
        prop: clay-pot
        at: [640, 800]
        size: 0.8
        show: { view: outside, water: low }
      pebbles:
        prop: pebble-heap
        at: [440, 812]
        size: 0.85
        show: { amount: many }
      kala:
        puppet: crow
        at: [390, 555]
        size: 0.74
        show: { face: cross, beak: open }
        turn: { body: -10, head: 10, near-wing: 52, far-leg: -84, tail: 6 }
      trail:
        prop: dotted-trail
        at: [492, 492]
        size: 0.68
        show: { path: arc }
      splash:
        prop: water-splash
        at: [640, 578]
        size: 0.68
      pebble:
        prop: pebble
        at: [642, 548]
        size: 1.15
        show: { colour: sand }
      pot-rim:
        prop: clay-pot-rim
        at: [640, 800]
        size: 0.8

  # 7. The water is a tiny bit higher.
  - backdrop: hut-yard
    camera: { at: [505, 484], zoom: 1.8 }
    cast:
      pot:
        prop: clay-pot
        at: [668, 708]
        size: 0.8
        show: { view: cut-away, water: higher }
      kala:
        puppet: crow
        at: [290, 750]
        size: 1.1
        show: { face: delighted, beak: open, near-wing: spread, far-wing: spread }
        turn: { body: 2, head: -8, near-wing: -14, far-wing: -6 }
      idea:
        prop: idea-bulb
        at: [560, 376]
        size: 0.74
        tilt: 14

  # 8. Pebble after pebble, the water climbs.
  - backdrop: hut-yard
    show: { time: afternoon }
    camera: { at: [570, 505], zoom: 1.3 }
    cast:
      rocks:
        prop: rock-pile
        at: [410, 780]
        size: 0.8
      pot:
        prop: clay-pot
        at: [640, 800]
        size: 0.8
        show: { view: cut-away, water: rising }
      pebbles:
        prop: pebble-heap
        at: [440, 812]
        size: 0.85
        show: { amount: few }
      trail:
        prop: dotted-trail
        at: [360, 800]
        show: { path: loop }
      kala:
        puppet: crow
        at: [470, 462]
        size: 0.68
        show:
          face: determined
          beak: pebble
          near-wing: spread
          far-wing: spread
          shadow: none
        turn:
          body: 30
          head: 4
          tail: -24
          near-wing: -36
          far-wing: -4
          near-leg: 44
          far-leg: 54
      pebble:
        prop: pebble
        at: [642, 552]
        show: { state: falling }

  # 9. Chinni brings the last pebble.
  - backdrop: hut-yard
    show: { time: afternoon }
    camera: { at: [660, 570], zoom: 1.36 }
    cast:
      rocks:
        prop: rock-pile
        at: [410, 780]
        size: 0.8
      pot:
        prop: clay-pot
        at: [640, 800]
        size: 0.8
        show: { view: cut-away, water: high }
      kala:
        puppet: crow
        at: [452, 596]
        size: 0.72
        show: { face: weary, beak: open, shadow: none }
        turn:
          body: 16
          head: 8
          tail: -46
          crest: -50
          near-wing: -52
          near-leg: -34
          far-leg: -48
      hops:
        prop: dotted-trail
        at: [1140, 858]
        size: 0.7
        flip: true
        show: { path: hops }
      chinni:
        puppet: sparrow
        at: [900, 830]
        size: 0.74
        flip: true
        show: { face: brave, beak: pebble }
        turn: { head: -12, near-leg: 40, near-wing: 24 }

  # 10. Chinni drinks first.
  - backdrop: hut-yard
    show: { time: sunset }
    camera: { at: [580, 490], zoom: 1.75 }
    cast:
      rocks:
        prop: rock-pile
        at: [410, 780]
        size: 0.8
      pot:
        prop: clay-pot
        at: [640, 800]
        size: 0.8
        show: { water: full, light: sunset }
      kala:
        puppet: crow
        at: [430, 556]
        size: 0.7
        show: { face: happy, beak: open, far-wing: reaching }
        turn: { body: 4, far-wing: 14 }
      chinni:
        puppet: sparrow
        at: [720, 562]
        size: 0.66
        flip: true
        show: { face: happy, shadow: none }
        turn: { body: 50, head: 9, near-wing: 12, tail: -30 }
      glints:
        prop: glints
        at: [600, 566]
        size: 0.45
