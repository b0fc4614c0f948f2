cover:
  backdrop: rumi-holi-green
  camera: { at: [600, 500], zoom: 1.35 }
  cast:
    pink:
      prop: rumi-colour-puff
      at: [330, 370]
      size: 1.3
      show: { colour: pink }
    green:
      prop: rumi-colour-puff
      at: [880, 340]
      size: 1.2
      flip: true
      show: { colour: green }
    yellow:
      prop: rumi-colour-puff
      at: [880, 580]
      size: 1
      show: { colour: yellow }
    rumi:
      puppet: rumi-bunny
      at: [590, 800]
      size: 1.65
      tilt: 4
      show: { face: cheerful, near-ear: pink, far-ear: green, paw: yellow, tail: yellow }
      turn: { near-arm: 105, far-arm: -105, far-leg: -25, near-ear: -12, far-ear: 6 }
    pink-plate:
      prop: rumi-powder-plate
      at: [310, 800]
      size: 1.3
      show: { colour: pink }
    green-plate:
      prop: rumi-powder-plate
      at: [870, 805]
      size: 1.3
      show: { colour: green }

pages:
  # 1. Bear drums, colours fly, and Rumi peeps from behind a tree.
  - backdrop: rumi-holi-green
    cast:
      pink:
        prop: rumi-colour-puff
        at: [560, 490]
        size: 0.9
        show: { colour: pink }
      green:
        prop: rumi-colour-puff
        at: [720, 260]
        size: 0.9
        show: { colour: green }
      yellow:
        prop: rumi-colour-puff
        at: [190, 290]
        size: 0.9
        show: { colour: yellow }
      bear:
        puppet: rumi-bear
        at: [290, 790]
        show: { face: laughing }
        turn: { near-arm: 18, far-arm: -32, far-leg: -16, head: -6 }
      drum:
        prop: rumi-dhol
        at: [304, 678]
        size: 0.95
        on: bear
      squirrel:
        puppet: rumi-squirrel
        at: [620, 810]
        size: 0.9
        flip: true
        show: { face: laughing }
        turn: { near-arm: 120, far-arm: -130, far-leg: -30 }
      parrot:
        puppet: rumi-parrot
        at: [540, 380]
        size: 0.7
        show: { near-wing: spread, far-wing: spread, shadow: none, face: laughing, beak: open }
      rumi:
        puppet: rumi-bunny
        at: [975, 800]
        size: 1.15
        flip: true
        tilt: 22
        show: { shadow: none }
        turn: { far-arm: -30, near-ear: 14, far-ear: 22 }
      tree:
        prop: rumi-hiding-tree
        at: [1030, 835]
    film:
      start:
        pink: { hidden: true, size: 0.2 }
        green: { hidden: true, size: 0.2 }
        yellow: { hidden: true, size: 0.2 }
        rumi: { at: [1030, 800], tilt: 0, hidden: true, turn: { near-ear: 0, far-ear: 0 } }
        camera: { at: [400, 540], zoom: 1.4 }
      line 1:
        - bear: { talk, wave: [near-arm, far-arm] }
        - bear: { bounce, wave: [near-arm, far-arm] }
          yellow: { appear, settle }
        - squirrel: hop
          pink: { appear, settle }
          green: { appear, settle }
          parrot: fly
          camera: settle
      line 2:
        - rumi: appear
          camera: { at: [900, 580], zoom: 1.7 }
          length: 0.6
        - rumi: settle
          length: 1.5
        - rumi: { wave: [near-ear, far-ear] }

  # 2. Squirrel offers pink.
  - backdrop: rumi-under-the-tree
    camera: { at: [670, 570], zoom: 1.5 }
    cast:
      squirrel:
        puppet: rumi-squirrel
        at: [500, 820]
        size: 1.3
        show: { face: cheerful }
        turn: { far-arm: -80, near-arm: 40, near-leg: 20 }
      plate:
        prop: rumi-powder-plate
        at: [646, 708]
        size: 0.9
        on: squirrel.far-arm
        show: { colour: pink }
      rumi:
        puppet: rumi-bunny
        at: [860, 815]
        size: 1.3
        flip: true
        tilt: -4
        turn: { near-arm: -75, far-arm: 60, head: 6, near-ear: -36, far-ear: -14 }
    film:
      start:
        squirrel: { at: [120, 820] }
        rumi: { show: { face: surprised }, turn: { near-ear: 0, far-ear: 0, near-arm: 0, far-arm: 0 } }
      line 1:
        - squirrel: { hop, settle }
        - squirrel: talk
          length: 1.3
      line 2:
        - rumi: { settle, talk, shake }
        - squirrel: { talk, nod, show: { face: content } }
          rumi: { show: { face: smiling }, turn: { near-ear: -10 } }

  # 3. Parrot offers green.
  - backdrop: rumi-under-the-tree
    camera: { at: [690, 510], zoom: 1.35 }
    cast:
      plate:
        prop: rumi-powder-plate
        at: [595, 625]
        size: 1.15
        on: parrot
        show: { colour: green, strings: tied }
      parrot:
        puppet: rumi-parrot
        at: [570, 510]
        size: 1.15
        show: { near-wing: spread, far-wing: spread, shadow: none, beak: open }
        turn: { head: 10 }
      rumi:
        puppet: rumi-bunny
        at: [840, 800]
        size: 1.25
        flip: true
        show: { legs: sitting, face: worried }
        turn: { near-arm: -55, far-arm: 45, head: -10, near-ear: -55, far-ear: 10 }
    film:
      start:
        parrot: { at: [150, 230], show: { beak: shut } }
        rumi: { show: { face: surprised }, turn: { near-arm: 0, far-arm: 0, near-ear: 0 } }
      line 1:
        - parrot: { fly, settle }
        - parrot: { fly, talk }
          length: 1.3
      line 2:
        - rumi: { settle, talk, shake }
        - parrot: { fly, talk, nod, show: { face: laughing } }
          rumi: { show: { face: shy }, turn: { near-arm: -40, far-arm: 30 } }

  # 4. Bear tiptoes up with yellow.
  - backdrop: rumi-under-the-tree
    camera: { at: [620, 520], zoom: 1.18 }
    cast:
      bear:
        puppet: rumi-bear
        at: [400, 815]
        size: 1.15
        tilt: 7
        show: { face: cheerful }
        turn: { far-arm: -68, near-arm: 55, near-leg: 32, head: 4 }
      plate:
        prop: rumi-powder-plate
        at: [672, 638]
        size: 1.15
        on: bear.far-arm
        show: { colour: yellow }
      rumi:
        puppet: rumi-bunny
        at: [860, 815]
        size: 1.1
        flip: true
        turn: { near-arm: -45, far-arm: 35, head: -12, near-ear: -20, far-ear: 30 }
    film:
      start:
        bear: { at: [60, 815], show: { face: smiling }, turn: { near-leg: 0 } }
        rumi: { show: { face: surprised } }
      line 1:
        - bear: { walk: [400, 815] }
          length: 1.3
        - bear: { settle, talk }
      line 2:
        - rumi: { settle, talk, shake }
          camera: { at: [780, 590], zoom: 1.6 }
        - bear: { talk, nod, tilt: 0, show: { face: content }, turn: { near-leg: 0 } }
          camera: settle

  # 5. They share sweets, and Rumi dips one paw in the yellow.
  - backdrop: rumi-picnic-pond
    camera: { at: [600, 570], zoom: 1.35 }
    cast:
      bear:
        puppet: rumi-bear
        at: [860, 765]
        size: 0.95
        flip: true
        show: { legs: sitting, face: content }
        turn: { far-arm: -105, near-arm: -20, head: 6 }
      bears-sweet:
        prop: rumi-gujiya
        at: [666, 516]
        on: bear.far-arm
      parrot:
        puppet: rumi-parrot
        at: [640, 725]
        size: 0.62
        flip: true
      squirrel:
        puppet: rumi-squirrel
        at: [290, 770]
        size: 0.88
        show: { legs: sitting, face: laughing }
        turn: { far-arm: -110 }
      squirrels-sweet:
        prop: rumi-gujiya
        at: [367, 666]
        size: 0.75
        on: squirrel.far-arm
      pink:
        prop: rumi-powder-plate
        at: [250, 850]
        size: 0.8
        show: { colour: pink }
      green:
        prop: rumi-powder-plate
        at: [960, 855]
        size: 0.8
        show: { colour: green }
      sweets:
        prop: rumi-sweets
        at: [770, 850]
        size: 1.05
      yellow:
        prop: rumi-powder-plate
        at: [580, 828]
        size: 1.15
        show: { colour: yellow }
      rumi:
        puppet: rumi-bunny
        at: [455, 820]
        size: 1.22
        tilt: 6
        show: { legs: sitting, face: cheerful, paw: yellow }
        turn: { far-arm: -52, near-arm: -20, head: 8 }
    film:
      start:
        rumi: { tilt: 0, show: { paw: white, face: shy }, turn: { far-arm: 10, head: 0 } }
        pink: { at: [330, 730] }
        green: { at: [690, 720] }
        yellow: { at: [740, 660] }
        sweets: { hidden: true, at: [810, 780] }
      line 1:
        - yellow: settle
          pink: settle
          green: settle
        - sweets: { appear, settle }
          bear: { wave: far-arm }
        - squirrel: talk
          bear: talk
          rumi: { nod, show: { face: smiling } }
      line 2:
        - rumi: { tilt: 6, turn: { far-arm: -85, head: 8 } }
          camera: { at: [520, 640], zoom: 1.9 }
        - rumi: { turn: { far-arm: -52 } }
        - rumi: { settle, talk }
          length: 1.4

  # 6. She pats yellow paw prints on Bear's tummy.
  - backdrop: rumi-picnic-pond
    camera: { at: [590, 550], zoom: 1.5 }
    cast:
      bear:
        puppet: rumi-bear
        at: [720, 820]
        size: 1.2
        flip: true
        show: { legs: sitting, face: laughing, prints: many }
        turn: { near-arm: 120, far-arm: -140, head: -8 }
      rumi:
        puppet: rumi-bunny
        at: [490, 822]
        size: 1.2
        tilt: 5
        show: { face: cheerful, paw: yellow }
        turn: { far-arm: -98, near-arm: 50, near-leg: 24, head: -12, near-ear: -14, far-ear: -14 }
      yellow:
        prop: rumi-powder-plate
        at: [300, 830]
        show: { colour: yellow }
    film:
      start:
        bear: { show: { prints: none, face: smiling }, turn: { near-arm: 10, far-arm: -20, head: 6 } }
        rumi: { at: [410, 822], tilt: 0, show: { face: shy }, turn: { far-arm: -30, near-leg: 0 } }
      line 1:
        - rumi: { talk, turn: { far-arm: -80 } }
          length: 1.6
        - bear: { talk, nod, show: { face: cheerful }, turn: { near-arm: 120, far-arm: -140 } }
      line 2:
        - rumi: { hop, settle }
          length: 0.7
        - rumi: { wave: far-arm }
          bear: { show: { prints: one } }
        - rumi: { bounce, wave: far-arm }
          bear: { show: { prints: some } }
        - bear: { settle, talk, wobble }
          rumi: { bounce, show: { face: laughing } }
          length: 2

  # 7. One ear pink, and one ear green.
  - backdrop: rumi-under-the-tree
    camera: { at: [660, 580], zoom: 1.55 }
    cast:
      stump:
        prop: bruno-log
        at: [440, 835]
        size: 1.35
      rumi:
        puppet: rumi-bunny
        at: [650, 830]
        size: 1.4
        show: { legs: sitting, face: laughing, near-ear: pink, far-ear: green, paw: yellow }
        turn: { near-arm: -60, far-arm: 50, near-ear: -20, far-ear: 12 }
      squirrel:
        puppet: rumi-squirrel
        at: [462, 620]
        size: 0.95
        tilt: 4
        show: { shadow: none, face: cheerful }
        turn: { far-arm: -108, near-arm: 40 }
      parrot:
        puppet: rumi-parrot
        at: [875, 580]
        size: 0.9
        flip: true
        show: { near-wing: spread, far-wing: spread, shadow: none }
        turn: { far-wing: 10 }
      pink:
        prop: rumi-powder-plate
        at: [340, 826]
        size: 0.8
        show: { colour: pink }
      green:
        prop: rumi-powder-plate
        at: [860, 818]
        size: 0.9
        show: { colour: green }
      pink-dust:
        prop: rumi-colour-puff
        at: [560, 490]
        size: 0.25
        show: { colour: pink }
      green-dust:
        prop: rumi-colour-puff
        at: [755, 470]
        size: 0.25
        show: { colour: green }
    film:
      start:
        rumi: { show: { near-ear: white, far-ear: white }, turn: { near-ear: 0, far-ear: 0 } }
        pink-dust: { hidden: true }
        green-dust: { hidden: true }
        squirrel: { tilt: 0, show: { face: smiling }, turn: { far-arm: -20 } }
        parrot: { at: [940, 500] }
      line 1:
        - rumi: bounce
          parrot: fly
        - rumi: { talk, show: { face: cheerful } }
        - rumi: { talk, wave: [near-ear, far-ear] }
      line 2:
        - rumi: { show: { face: content }, turn: { near-ear: -20, far-ear: 12 } }
          squirrel: settle
          parrot: { fly, settle }
        - squirrel: { wave: far-arm }
          pink-dust: appear
          rumi: { show: { near-ear: pink } }
        - parrot: fly
          green-dust: appear
          rumi: settle

  # 8. Rumi dances, and gets a yellow tail.
  - backdrop: rumi-holi-green
    camera: { at: [600, 540], zoom: 1.2 }
    cast:
      pink:
        prop: rumi-colour-puff
        at: [330, 400]
        show: { colour: pink }
      green:
        prop: rumi-colour-puff
        at: [740, 310]
        size: 0.9
        show: { colour: green }
      bear:
        puppet: rumi-bear
        at: [930, 780]
        size: 0.95
        flip: true
        show: { face: laughing, prints: many }
        turn: { near-arm: 40, far-arm: -120 }
      squirrel:
        puppet: rumi-squirrel
        at: [240, 780]
        size: 0.9
        show: { face: laughing }
        turn: { near-arm: 120, far-arm: -120, far-leg: -30 }
      parrot:
        puppet: rumi-parrot
        at: [260, 440]
        size: 0.7
        show: { near-wing: spread, far-wing: spread, shadow: none, face: laughing, beak: open }
      plate:
        prop: rumi-powder-plate
        at: [470, 840]
        hidden: true
        show: { colour: yellow }
      spill:
        prop: rumi-yellow-spill
        at: [500, 835]
        size: 1.3
      yellow:
        prop: rumi-colour-puff
        at: [470, 730]
        size: 0.6
        hidden: true
        show: { colour: yellow }
      rumi:
        puppet: rumi-bunny
        at: [580, 835]
        size: 1.45
        show: { legs: sitting, face: laughing, near-ear: pink, far-ear: green, paw: yellow, tail: yellow }
        turn: { near-arm: 110, far-arm: -110, near-ear: -30, far-ear: 22 }
    film:
      start:
        rumi: { at: [680, 835], show: { tail: white, legs: standing } }
        plate: { hidden: false }
        spill: { hidden: true }
        pink: { hidden: true, size: 0.2 }
        green: { hidden: true, size: 0.2 }
        bear: { show: { face: smiling }, turn: { far-arm: -20 } }
      line 1:
        - rumi: { hop, wave: [near-arm, far-arm] }
          parrot: fly
        - rumi: { jump: [510, 840], show: { legs: sitting, face: surprised } }
          plate: vanish
        - rumi: { show: { tail: yellow } }
          spill: appear
          yellow: appear
          camera: tremble
          length: 0.6
        - rumi: { hop, settle, wave: tail }
          yellow: vanish
          length: 1.3
      line 2:
        - bear: { talk, show: { face: cheerful }, turn: { far-arm: -70 } }
        - rumi: { talk, shake, show: { face: cheerful } }
        - rumi: { settle, talk, bounce }
          pink: { appear, settle }
          green: { appear, settle }
          bear: { settle, bounce }
          squirrel: hop
          length: 1.5
