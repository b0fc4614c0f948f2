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
    film:
      start:
        shadow: { at: [420, 830] }
        kala: { at: [-260, 420], show: { beak: shut } }
        camera: { at: [600, 620], zoom: 1.5 }
      line 1:
        - shadow: tremble
        - shadow: { hop, settle }
          camera: { at: [700, 620] }
          length: 2
        - shadow: pulse
      line 2:
        - kala: { fly: [330, 500] }
          camera: settle
          length: 2
        - kala: { fly, settle, talk }
        - kala: { fly: [470, 510], talk, turn: { head: 4 } }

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
    film:
      start:
        kala: { at: [-200, 420], show: { near-wing: spread, far-wing: spread, shadow: none }, turn: { body: 30 } }
        camera: { at: [800, 640], zoom: 1.7 }
      line 1:
        - chinni: { turn: { head: 14 } }
        - chinni: { hop, wave: near-wing, turn: { head: -16 } }
        - chinni: { wobble, turn: { head: 18 } }
      line 2:
        - kala: { fly: [470, 770], turn: { body: 6 } }
          camera: settle
        - kala: { settle, talk }
          chinni: settle
          length: 2
        - kala: { nod, talk }
          chinni: { show: { face: smiling, beak: shut }, turn: { crest: 0 } }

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
    film:
      start:
        kala: { at: [-120, 380], show: { face: weary, beak: shut } }
        glints: { hidden: true }
      line 1:
        - kala: { fly: [300, 450] }
          length: 2
        - kala: { fly, settle }
          glints: { appear, pulse }
          camera: { at: [560, 520], zoom: 1.25 }
      line 2:
        - kala: { fly: [430, 557], talk, show: { face: kind, beak: shut }, turn: { body: 6, near-leg: 0, far-leg: 0, tail: 0 } }
          camera: { at: [540, 540], zoom: 1.6 }
        - kala: { talk, shake, show: { face: worried, near-wing: folded, far-wing: folded }, turn: { near-wing: 0 } }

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
    film:
      start:
        kala: { at: [450, 566], show: { face: smiling, beak: shut }, turn: { body: 0, head: 0, near-leg: 0 } }
        camera: { at: [560, 530], zoom: 1.55 }
      line 1:
        - kala: { turn: { body: 28, head: 16 } }
        - kala: { bounce, show: { face: delighted, beak: open }, turn: { body: 10, head: 0 } }
        - kala: { show: { face: worried, beak: shut }, turn: { body: 32, head: 20 } }
          camera: { at: [600, 570], zoom: 1.7 }
          length: 2
      line 2:
        - kala: { move: [474, 568], turn: { body: 50, head: 8, near-leg: 30 } }
          camera: settle
        - kala: { settle, tremble, wave: near-leg }
        - kala: { move: [450, 566], shake, show: { face: weary, beak: shut }, turn: { body: 12, near-leg: 0 } }
          camera: { at: [560, 530], zoom: 1.55 }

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
    film:
      start:
        kala: { at: [630, 810], tilt: 0, show: { face: determined, beak: shut, near-wing: folded }, turn: { head: 0, tail: 0, near-wing: 0, near-leg: 0, far-leg: 0 } }
        dust: { hidden: true, size: 0.5 }
        stars: { hidden: true }
        feather: { hidden: true, at: [560, 700] }
        second-feather: { hidden: true, at: [580, 680] }
      line 1:
        - kala: talk
          length: 2
        - kala: { run: [530, 806], show: { near-wing: reaching }, turn: { body: 8, head: -44, near-wing: -20 } }
        - kala: { walk, tremble, show: { face: cross } }
          pot: tremble
          length: 3
      line 2:
        - kala: { run, turn: { body: 16, head: -54 } }
          length: 3
        - kala: { jump, settle }
          length: 1.5
        - kala: wobble
          dust: settle
          stars: appear
          feather: { jump, settle }
          second-feather: { jump, settle }
          camera: tremble
        - kala: { shake, wave: [near-leg, far-leg] }
          stars: wobble
          feather: { move: [450, 800], wobble }
          second-feather: { move: [610, 590], wobble }
          length: 3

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
    film:
      start:
        kala: { at: [230, 810], show: { beak: shut }, turn: { body: 6, head: 0, near-wing: 0, far-leg: 0 } }
        pebble: { at: [452, 558] }
        trail: { hidden: true }
        splash: { hidden: true, size: 0.3 }
        camera: { at: [440, 580] }
      line 1:
        - kala: { talk, wave: near-wing }
          length: 2
        - kala: { hop: [390, 555] }
          camera: settle
          length: 3
        - kala: { turn: { far-leg: 40, body: 14 } }
        - kala: settle
          pebble: { move: [490, 490] }
          length: 0.5
      line 2:
        - pebble: { move: [580, 330], tilt: 180 }
          kala: { show: { face: amazed }, turn: { far-leg: 0, near-wing: 0, head: -16 } }
          length: 2
        - pebble: { fall: [642, 560], tilt: 360, vanish }
          kala: { turn: { body: 14, head: 14 } }
          length: 3
        - splash: settle
          kala: bounce
          length: 1.5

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
    film:
      start:
        pot: { show: { water: low } }
        kala: { show: { face: worried, beak: shut, near-wing: folded, far-wing: folded }, turn: { near-wing: 0 } }
        idea: { hidden: true, size: 0.2 }
      line 1:
        - kala: { walk: [330, 750], turn: { body: 14, head: 8 } }
        - pot: settle
          camera: { at: [560, 520], zoom: 1.95 }
          length: 2
        - kala: { bounce, show: { face: amazed, beak: open }, turn: { body: 0, head: 0 } }
      line 2:
        - kala: { talk, show: { face: smiling, beak: shut }, turn: { body: 10, head: 12 } }
          camera: settle
        - kala: { settle, talk, wave: [near-wing, far-wing] }
          idea: { settle, pulse }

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
    film:
      start:
        pot: { show: { water: higher } }
        pebbles: { show: { amount: many } }
        pebble: { hidden: true, at: [620, 380] }
        trail: { hidden: true }
      line 1:
        - kala: { fly, show: { beak: open } }
          pebble: { appear, fall: [642, 730] }
        - kala: { fly: [330, 790], show: { beak: shut } }
          pebble: vanish
        - kala: { fly, settle }
          pebbles: settle
          pebble: { move: [620, 380] }
        - kala: { fly, show: { beak: open } }
          pebble: { appear, fall: [642, 720] }
        - pot: { settle, wobble }
          pebble: vanish
      line 2:
        - kala: { fly: [440, 540], show: { face: weary } }
        - kala: { fly: [470, 462], show: { face: determined, beak: shut } }
        - pot: { show: { water: high } }
          kala: fly
          camera: { at: [590, 490], zoom: 1.38 }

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
    film:
      start:
        kala: { at: [440, 557], show: { face: smiling, beak: shut }, turn: { body: 20, tail: 0, crest: 0, near-wing: 0, near-leg: 0, far-leg: 0 } }
        chinni: { at: [1260, 850] }
        hops: { hidden: true }
        camera: { at: [540, 540], zoom: 1.55 }
      line 1:
        - kala: nod
        - kala: { flip: true, shake, show: { face: worried } }
        - kala: settle
      line 2:
        - chinni: { hop, settle }
          camera: settle
          length: 2
        - chinni: { talk, wave: near-wing }
          kala: { show: { face: delighted }, turn: { head: -8, crest: 0 } }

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
    film:
      start:
        pot: { show: { water: high } }
        chinni: { show: { face: smiling, beak: pebble }, turn: { body: 10, head: 0 } }
        kala: { show: { face: smiling, beak: shut, far-wing: folded } }
        glints: { hidden: true }
        camera: { at: [620, 480], zoom: 1.9 }
      line 1:
        - chinni: { nod, show: { beak: open } }
        - pot: settle
          length: 2
        - glints: { appear, pulse }
          chinni: bounce
          camera: settle
          length: 2
      line 2:
        - kala: { settle, talk }
        - chinni: { settle, nod }
        - kala: { hop: [480, 560], show: { far-wing: folded }, turn: { body: 50, head: 10 } }
        - kala: { settle, bounce }
          chinni: { bounce, turn: { body: 0 } }
          camera: { zoom: 1.4 }
