cover:
  backdrop: hut-yard
  camera: { at: [545, 482], zoom: 1.28 }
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
      at: [858, 790]
      size: 0.68
      flip: true
      show: { face: smiling }
      turn: { head: -14 }

pages:
  # 1. Kala flies over the cracked fields.
  - backdrop: dry-fields
    cast:
      kala:
        puppet: crow
        at: [440, 530]
        size: 1
        show: { face: weary, beak: open, near-wing: spread, far-wing: spread, shadow: none }
        turn:
          body: 30
          head: -16
          tail: -38
          near-wing: -26
          far-wing: 4
          near-leg: 68
          far-leg: 74

  # 2. She finds Chinni in the dry pond.
  - backdrop: dry-pond
    camera: { at: [610, 500], zoom: 1.15 }
    cast:
      kala:
        puppet: crow
        at: [450, 770]
        size: 1.12
        show: { face: kind, beak: shut, far-wing: reaching }
        turn: { body: 10, head: 8, far-wing: 42 }
      chinni:
        puppet: sparrow
        at: [830, 806]
        size: 0.9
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
        at: [410, 470]
        size: 0.6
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
    camera: { at: [590, 570], zoom: 1.8 }
    cast:
      rocks:
        prop: rock-pile
        at: [410, 780]
        size: 0.8
      pot:
        prop: clay-pot
        at: [640, 800]
        size: 0.8
        show: { view: cut-away, water: low }
      kala:
        puppet: crow
        at: [490, 557]
        size: 0.7
        show: { face: worried, beak: open }
        turn: { body: 58, head: 10, tail: -10, near-wing: -8, near-leg: 62 }
      pot-rim:
        prop: clay-pot-rim
        at: [640, 800]
        size: 0.8

  # 5. She tumbles onto her tail.
  - backdrop: hut-yard
    camera: { at: [820, 620], zoom: 1.65 }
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
      dust:
        prop: dust-cloud
        at: [990, 836]
        size: 0.85
      kala:
        puppet: crow
        at: [884, 836]
        size: 0.74
        flip: true
        tilt: -42
        show: { face: dizzy, beak: open, near-wing: spread, far-wing: spread, shadow: none }
        turn: { head: 24, tail: 54, near-wing: 4, far-wing: 96, near-leg: -64, far-leg: -92 }
      stars:
        prop: dizzy-stars
        at: [980, 548]
        size: 0.75
      feather:
        prop: crow-feather
        at: [806, 560]
        size: 0.7
        tilt: -30
      second-feather:
        prop: crow-feather
        at: [1100, 560]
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
        show: { face: cross, beak: open, near-wing: spread, far-wing: spread }
        turn: { body: -10, head: 10, near-wing: -14, far-wing: 8, far-leg: -84, tail: 22 }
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
        size: 1.05
      pot-rim:
        prop: clay-pot-rim
        at: [640, 800]
        size: 0.8

  # 7. The water is a tiny bit higher.
  - backdrop: hut-yard
    camera: { at: [560, 524], zoom: 1.52 }
    cast:
      rocks:
        prop: rock-pile
        at: [410, 780]
        size: 0.8
      pot:
        prop: clay-pot
        at: [640, 800]
        size: 0.8
        show: { view: cut-away, water: higher }
      pebbles:
        prop: pebble-heap
        at: [440, 812]
        size: 0.85
        show: { amount: many }
      kala:
        puppet: crow
        at: [462, 557]
        size: 0.74
        show: { face: delighted, beak: open, near-wing: spread, far-wing: spread }
        turn: { body: 18, head: 2, near-wing: -28, far-wing: -2 }
      idea:
        prop: idea-bulb
        at: [690, 366]
        size: 0.8
        tilt: 14

  # 8. Pebble after pebble, the water climbs.
  - backdrop: hut-yard
    show: { time: afternoon }
    camera: { at: [580, 505], zoom: 1.34 }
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
        at: [486, 478]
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
    camera: { at: [670, 580], zoom: 1.42 }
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
        at: [430, 594]
        size: 0.72
        show: { face: weary, beak: open, shadow: none }
        turn:
          body: 16
          head: 8
          tail: -46
          crest: -50
          near-wing: -52
          near-leg: -76
          far-leg: -74
      hops:
        prop: dotted-trail
        at: [1130, 826]
        size: 0.7
        flip: true
        show: { path: hops }
      chinni:
        puppet: sparrow
        at: [890, 810]
        size: 0.66
        flip: true
        show: { face: brave, beak: pebble, near-wing: spread, far-wing: spread }
        turn: { head: -12, near-leg: 40, near-wing: -26 }

  # 10. Chinni drinks first.
  - backdrop: hut-yard
    show: { time: sunset }
    camera: { at: [580, 535], zoom: 1.55 }
    cast:
      rocks:
        prop: rock-pile
        at: [410, 780]
        size: 0.8
      pot:
        prop: clay-pot
        at: [640, 800]
        size: 0.8
        show: { view: outside, water: full }
      kala:
        puppet: crow
        at: [430, 556]
        size: 0.74
        show: { face: happy, beak: open, far-wing: reaching }
        turn: { body: 8, head: 2, far-wing: 44 }
      chinni:
        puppet: sparrow
        at: [716, 560]
        size: 0.56
        flip: true
        show: { face: happy, shadow: none, near-wing: spread }
        turn: { body: 52, head: 8, near-wing: -44, tail: -20 }
