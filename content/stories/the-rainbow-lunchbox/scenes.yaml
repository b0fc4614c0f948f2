cover:
  backdrop: nakul-taste-burst
  show: { taste: rainbow, arch: rainbow }
  cast:
    nakul:
      puppet: nakul
      at: [370, 900]
      size: 1.75
      show: { face: laughing, near-hand: open }
      turn: { head: -7, near-arm: 84, near-forearm: 44, far-arm: -20, far-forearm: -30 }
    zoya:
      puppet: zoya
      at: [830, 900]
      size: 1.72
      flip: true
      show: { face: eager, near-hand: open }
      turn: { head: -6, near-arm: 76, near-forearm: 50, far-arm: -20, far-forearm: -30 }
    table:
      prop: nakuls-table
      at: [600, 900]
    box:
      prop: nakuls-rainbow-box
      at: [600, 876]
      size: 1.42

pages:
  - backdrop: nakul-art-room
    camera: { at: [600, 470], zoom: 1.12 }
    cast:
      nakul:
        puppet: nakul
        at: [400, 890]
        size: 1.5
        show: { face: proud, near-hand: fist, far-hand: open }
        turn: { head: -9, near-arm: 50, near-forearm: 84, far-arm: -44, far-forearm: -66, far-hand: -30 }
      brush:
        prop: nakuls-brush
        at: [198, 503]
        size: 1.2
        tilt: -14
        on: nakul.near-hand
      zoya:
        puppet: zoya
        at: [890, 890]
        size: 1.45
        flip: true
        show: { face: surprised, far-hand: fist }
        turn: { head: 7, far-arm: -26, far-forearm: -66 }
      carrot:
        prop: nakuls-bite
        at: [690, 581]
        size: 1.4
        show: { food: carrot }
        on: zoya.far-hand
      table:
        prop: nakuls-table
        at: [600, 900]
      lunch:
        prop: nakuls-white-lunch
        at: [420, 810]
        size: 1.3
      box:
        prop: zoyas-lunchbox
        at: [880, 800]
        size: 1.25
    film:
      start:
        nakul: { show: { face: tender }, turn: { head: 8, near-arm: 10, near-forearm: 30, far-arm: -10, far-forearm: -50, far-hand: 0 } }
        zoya: { show: { face: smiling }, turn: { far-arm: 0, far-forearm: -110 } }
        camera: { at: [440, 520], zoom: 1.3 }
      line 1:
        - nakul: { nod, show: { face: eager, far-hand: open }, turn: { far-arm: -38, far-forearm: -42 } }
          lunch: pulse
        - nakul: { wobble, show: { face: munching, far-hand: fist }, turn: { far-arm: 43, far-forearm: -147 } }
          length: 1.5
      line 2:
        - nakul: { talk, wave: near-forearm, show: { face: eager }, turn: { head: -4, near-arm: 50, near-forearm: 84, far-arm: 0, far-forearm: -30 } }
          camera: settle
          length: 1.5
        - zoya: { show: { face: eager }, turn: { far-arm: -26, far-forearm: -66 } }
        - nakul: { settle, talk, shake }
          zoya: settle

  - backdrop: nakul-school-yard
    camera: { at: [610, 450], zoom: 1.4 }
    cast:
      nakul:
        puppet: nakul
        at: [470, 762]
        size: 1.15
        show: { pose: sitting, face: wondering, far-hand: open }
        turn: { head: -16, body: -4, far-arm: -64, far-forearm: -44, near-arm: 50, near-forearm: -105 }
      painting:
        prop: nakuls-painting
        at: [490, 640]
        size: 0.95
        tilt: -5
      zoya:
        puppet: zoya
        at: [780, 758]
        size: 1.12
        flip: true
        show: { pose: sitting, face: munching, near-hand: resting, far-hand: fist }
        turn: { near-arm: -18, near-forearm: -36, far-arm: 22, far-forearm: -144, head: 3 }
      carrot:
        prop: nakuls-bite
        at: [703, 497]
        size: 1.05
        flip: true
        tilt: -20
        show: { food: carrot }
        on: zoya.far-hand
      box:
        prop: zoyas-lunchbox
        at: [890, 616]
        size: 0.6
      lunch:
        prop: nakuls-lunchbox
        at: [332, 616]
        size: 0.62
      brush:
        prop: nakuls-brush
        at: [440, 580]
        size: 0.6
        tilt: -30
        on: nakul.near-hand
    film:
      start:
        nakul: { show: { face: tender }, turn: { head: 10, body: 3, far-arm: 0, far-forearm: -30 } }
        zoya: { show: { face: smiling }, turn: { far-arm: -10, far-forearm: -70 } }
        camera: { at: [480, 480], zoom: 1.8 }
      line 1:
        - nakul: { wave: near-forearm }
          painting: pulse
          length: 1.5
        - nakul: { shake, show: { face: wondering }, turn: { head: -8 } }
      line 2:
        - nakul: settle
          camera: { at: [600, 380], zoom: 1.15 }
        - nakul: { wobble, turn: { head: -22 } }
        - zoya: { settle, nod, wave: [near-shin, far-shin] }
          camera: settle

  - backdrop: nakul-school-yard
    show: { sky: rainbow }
    cast:
      spoon:
        prop: nakuls-bite
        at: [730, 822]
        size: 0.9
        show: { food: spoon }
      hunter:
        puppet: nakul-crawling
        at: [440, 836]
        size: 0.92
      lunch:
        prop: nakuls-lunchbox
        at: [420, 616]
        size: 0.7
      zoya:
        puppet: zoya
        at: [850, 753]
        size: 1.08
        flip: true
        show: { pose: sitting, face: amazed, near-hand: resting, far-hand: pointing }
        turn: { head: -12, near-arm: -18, near-forearm: -36, far-arm: -108, far-forearm: -8 }
      nakul:
        puppet: nakul
        at: [520, 850]
        size: 1.15
        hidden: true
        show: { face: wailing, near-hand: open, far-hand: open }
        turn: { head: -10, near-arm: 58, near-forearm: 34, far-arm: -58, far-forearm: -14 }
    film:
      start:
        backdrop: { show: { sky: clear } }
        zoya: { show: { face: munching, near-hand: resting, far-hand: resting }, turn: { near-arm: -18, near-forearm: -36, far-arm: -4, far-forearm: -26, head: 0 } }
        hunter: { at: [330, 836] }
      line 1:
        - zoya: settle
          backdrop: { show: { sky: rainbow } }
        - hunter: { walk: [440, 836], wave: head }
          spoon: pulse
          zoya: { wave: far-forearm }
        - hunter: { move: [500, 836], nod }
          backdrop: { show: { sky: grey } }
          zoya: { show: { face: worried, near-hand: resting, far-hand: resting }, turn: { near-arm: -18, near-forearm: -36, far-arm: -4, far-forearm: -26, head: 4 } }
      line 2:
        - hunter: vanish
          spoon: vanish
          length: 0.2
        - nakul: { appear, talk, tremble }
          camera: { at: [660, 520], zoom: 1.35 }
        - zoya: { talk, show: { face: tender, far-hand: open }, turn: { far-arm: -38, far-forearm: -42 } }
          nakul: { show: { face: sad }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0, head: 6 } }
        - zoya: { talk, show: { face: eager, near-hand: open, far-hand: open }, turn: { near-arm: 58, near-forearm: 34, far-arm: -58, far-forearm: -14 } }
          nakul: { show: { face: surprised }, turn: { head: 0 } }
          backdrop: { show: { sky: clear } }

  - backdrop: nakul-taste-burst
    show: { taste: red }
    cast:
      nakul:
        puppet: nakul
        at: [420, 1010]
        size: 1.95
        show: { face: surprised, far-hand: fist, near-hand: open }
        turn: { head: -5, far-arm: 9, far-forearm: -142, near-arm: 40, near-forearm: 70 }
      zoya:
        puppet: zoya
        at: [950, 940]
        size: 1.55
        flip: true
        show: { face: laughing, near-hand: fist, far-hand: fist }
        turn: { head: -8, body: -5, near-arm: 10, near-forearm: -118, far-arm: -8, far-forearm: 140 }
      table:
        prop: nakuls-table
        at: [600, 940]
      lunch:
        prop: nakuls-lunchbox
        at: [560, 860]
        size: 1.6
      gift:
        prop: nakuls-bite
        at: [530, 764]
        size: 1.7
        hidden: true
      squirt:
        prop: nakuls-tomato-squirt
        at: [556, 506]
        size: 1.25
      tomato:
        prop: nakuls-bite
        at: [550, 532]
        size: 1.7
        on: nakul.far-hand
    film:
      start:
        nakul: { show: { face: doubtful }, turn: { head: 6, near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0 } }
        tomato: { hidden: true }
        squirt: { hidden: true }
        gift: { hidden: false, at: [740, 590] }
        zoya: { show: { face: eager, far-hand: open }, turn: { body: 3, head: 0, near-arm: 0, near-forearm: 0, far-arm: -21, far-forearm: -85 } }
      line 1:
        - gift: { jump: [530, 764] }
          zoya: { turn: { body: 9 } }
        - zoya: { talk, show: { near-hand: open, far-hand: open }, turn: { body: 0, near-arm: 58, near-forearm: 34, far-arm: -58, far-forearm: -14 } }
          gift: wobble
          length: 1.5
        - nakul: { turn: { far-arm: 0, far-forearm: 0, body: 4 } }
          gift: vanish
          length: 0.4
      line 2:
        - nakul: { nod, show: { far-hand: fist }, turn: { far-arm: 38, far-forearm: -147, body: 0 } }
          tomato: appear
          camera: { at: [520, 400], zoom: 1.3 }
        - nakul: talk
        - nakul: settle
          squirt: { appear, pulse }
          camera: tremble
          length: 0.7
        - nakul: { bounce, show: { face: laughing } }
          zoya: settle
          squirt: { vanish, size: 1.6 }
          camera: settle

  - backdrop: nakul-taste-burst
    show: { taste: orange }
    cast:
      zoya:
        puppet: zoya
        at: [260, 910]
        size: 1.45
        show: { face: eager, far-hand: open, near-hand: fist }
        turn: { head: 4, far-arm: -38, far-forearm: -42, near-arm: 38, near-forearm: -88 }
      mango:
        prop: nakuls-bite
        at: [485, 605]
        size: 1.7
        show: { food: mango }
        on: zoya.far-hand
      crunch:
        prop: nakuls-crunch
        at: [770, 330]
        size: 1.35
      nakul:
        puppet: nakul
        at: [770, 970]
        size: 1.75
        flip: true
        show: { face: munching, far-hand: fist, near-hand: open }
        turn: { head: -7, far-arm: 4, far-forearm: -141, near-arm: 66, near-forearm: 60 }
      carrot:
        prop: nakuls-bite
        at: [648, 546]
        size: 1.7
        flip: true
        tilt: -24
        show: { food: carrot }
        on: nakul.far-hand
      slice:
        prop: nakuls-bite
        at: [1027, 491]
        size: 1.6
        show: { food: mango }
        on: nakul.near-hand
      table:
        prop: nakuls-table
        at: [600, 930]
      box:
        prop: zoyas-lunchbox
        at: [440, 840]
        size: 1.45
        show: { food: orange }
      lunch:
        prop: nakuls-lunchbox
        at: [860, 850]
        size: 1.25
    film:
      start:
        crunch: { hidden: true }
        slice: { hidden: true }
        carrot: { hidden: true }
        nakul: { show: { face: doubtful }, turn: { head: 5, near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0 } }
        box: { at: [240, 840] }
      line 1:
        - box: { move: [440, 840] }
          zoya: nod
        - zoya: { wave: far-forearm }
        - nakul: { talk, show: { face: smiling }, turn: { far-arm: -20, far-forearm: -80 } }
          carrot: appear
      line 2:
        - nakul: { tremble, show: { face: surprised, far-hand: fist }, turn: { head: -7, far-arm: 4, far-forearm: -141 } }
          crunch: { appear, pulse }
          camera: tremble
        - nakul: { show: { face: eager }, turn: { far-arm: -20, far-forearm: -50, near-arm: 66, near-forearm: 60 } }
          crunch: vanish
          slice: appear
          mango: vanish
          length: 0.7
        - nakul: { nod, show: { face: munching }, turn: { near-arm: -3, near-forearm: -134 } }
          zoya: { bounce, show: { face: laughing, near-hand: fist, far-hand: fist }, turn: { near-arm: 10, near-forearm: -118, far-arm: -8, far-forearm: 140 } }
          length: 1.6

  - backdrop: nakul-taste-burst
    show: { taste: green }
    camera: { at: [600, 440], zoom: 1.1 }
    cast:
      nakul:
        puppet: nakul
        at: [440, 1130]
        size: 2.25
        show: { face: yuck, far-hand: fist, near-hand: fist }
        turn: { head: -8, body: -3, far-arm: -26, far-forearm: -84, near-arm: -10, near-forearm: -120 }
      spinach:
        prop: nakuls-bite
        at: [711, 578]
        size: 1.7
        tilt: 14
        show: { food: spinach }
        on: nakul.far-hand
      pod:
        prop: nakuls-bite
        at: [711, 584]
        size: 1.7
        hidden: true
        show: { food: peas }
        on: nakul.far-hand
      zoya:
        puppet: zoya
        at: [990, 950]
        size: 1.5
        flip: true
        show: { face: tender, far-hand: open }
        turn: { head: 8, far-arm: -10, far-forearm: -70 }
      peas:
        prop: nakuls-bite
        at: [798, 660]
        size: 1.5
        show: { food: peas }
        on: zoya.far-hand
      table:
        prop: nakuls-table
        at: [600, 970]
      box:
        prop: zoyas-lunchbox
        at: [800, 836]
        size: 1.2
        show: { food: peas }
    film:
      start:
        nakul: { show: { face: doubtful }, turn: { head: 4, body: 0 } }
        zoya: { show: { face: eager }, turn: { far-arm: 10, far-forearm: 0 } }
        peas: { hidden: true }
      line 1:
        - nakul: nod
          spinach: wobble
        - nakul: { show: { face: munching }, turn: { far-arm: 46, far-forearm: -138 } }
        - nakul: { settle, tremble }
          camera: { at: [480, 380], zoom: 1.4 }
      line 2:
        - zoya: { talk, show: { face: tender } }
          nakul: shake
          camera: settle
          length: 1.5
        - zoya: settle
          peas: appear
          spinach: vanish
          nakul: { show: { face: doubtful }, turn: { head: 3 } }
        - nakul: { show: { face: munching }, turn: { far-arm: 61, far-forearm: -149 } }
          pod: appear
          peas: vanish
        - nakul: { bounce, show: { face: laughing } }
          zoya: { show: { face: laughing } }

  - backdrop: nakul-puddle-path
    camera: { at: [640, 520], zoom: 1.2 }
    cast:
      zoya:
        puppet: zoya
        at: [390, 822]
        size: 1.2
        show: { face: alarmed, near-hand: open, far-hand: open }
        turn: { body: 22, head: -16, near-arm: 100, near-forearm: 20, far-arm: -104, far-forearm: -4, near-leg: 48, far-leg: -14, near-braid: 40, far-braid: 30 }
      splash:
        prop: zoyas-puddle-splash
        at: [850, 800]
      lost:
        prop: zoyas-lost-lunch
        at: [840, 800]
        size: 1.1
      box:
        prop: zoyas-lunchbox
        at: [770, 470]
        size: 0.9
        tilt: 125
        show: { food: empty }
      berries:
        prop: zoyas-berries
        at: [880, 640]
        size: 1.05
    film:
      start:
        zoya: { at: [120, 800], show: { face: smiling }, turn: { body: 0, head: 0, near-arm: -40, near-forearm: -50, far-arm: -20, far-forearm: -60, near-leg: 0, far-leg: 0, near-braid: 0, far-braid: 0 } }
        box: { at: [240, 590], tilt: 0 }
        berries: { hidden: true, at: [700, 500], size: 0.5 }
        splash: { hidden: true, size: 0.4 }
        lost: { hidden: true }
      line 1:
        - zoya: { walk: [300, 822] }
          box: { move: [420, 612] }
        - zoya: settle
          box: { jump, settle }
          berries: { appear, settle }
        - box: { fall: [960, 750], tilt: 170 }
          berries: { fall: [850, 810], vanish }
          length: 0.5
        - splash: { appear, size: 1.1 }
          lost: appear
          camera: tremble
          length: 0.7
      line 2:
        - zoya: { talk, show: { face: sad, far-hand: open }, turn: { body: 5, head: 10, near-arm: 0, near-forearm: 0, far-arm: -38, far-forearm: -42, near-leg: 0, far-leg: 0, near-braid: 0, far-braid: 0 } }
          splash: { vanish, size: 0.4 }
        - zoya: { talk, tremble, show: { near-hand: fist }, turn: { near-arm: 89, near-forearm: 139, far-arm: 0, far-forearm: 0 } }
          lost: wobble
          camera: { at: [560, 540], zoom: 1.5 }
          length: 1.4

  - backdrop: nakul-school-yard
    camera: { at: [630, 480], zoom: 1.62 }
    cast:
      nakul:
        puppet: nakul
        at: [400, 758]
        size: 1.12
        show: { pose: sitting, face: laughing, near-hand: fist }
        turn: { head: -5, near-arm: 38, near-forearm: -88, far-arm: 29, far-forearm: -92 }
      zoya:
        puppet: zoya
        at: [846, 756]
        size: 1.1
        flip: true
        show: { pose: sitting, face: surprised }
        turn: { head: 5, near-arm: -38, near-forearm: -165, far-arm: 8, far-forearm: -141 }
      shut:
        prop: nakuls-lunchbox
        at: [622, 626]
        hidden: true
        show: { lid: shut }
      box:
        prop: nakuls-rainbow-box
        at: [622, 640]
        size: 0.66
      shine:
        prop: nakuls-sparkles
        at: [622, 520]
        size: 0.72
    film:
      start:
        box: { hidden: true, size: 0.45 }
        shine: { hidden: true }
        shut: { hidden: false }
        zoya: { at: [1080, 800], show: { pose: standing, face: sad }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0 } }
        nakul: { show: { face: tender, near-hand: resting, far-hand: resting }, turn: { near-arm: -18, near-forearm: -36, far-arm: -4, far-forearm: -26, head: 0 } }
        camera: { at: [700, 500], zoom: 1.2 }
      line 1:
        - nakul: { talk, wave: far-hand, show: { far-hand: open }, turn: { far-arm: -38, far-forearm: -42 } }
          zoya: { walk: [846, 790] }
        - zoya: { move: [846, 756], show: { pose: sitting, near-hand: resting, far-hand: resting }, turn: { near-arm: -18, near-forearm: -36, far-arm: -4, far-forearm: -26 } }
          length: 0.5
        - nakul: { talk, show: { face: eager, near-hand: resting }, turn: { near-arm: -8, near-forearm: -112 } }
          zoya: { show: { face: worried } }
          camera: settle
      line 2:
        - nakul: { turn: { far-arm: -8, far-forearm: -48 } }
          shut: { wobble, vanish }
        - box: { appear, settle }
          shine: appear
          camera: { at: [622, 530], zoom: 2.6 }
        - box: pulse
          shine: pulse
        - nakul: { settle, bounce }
          zoya: settle
          camera: settle

  - backdrop: nakul-taste-burst
    show: { taste: rainbow }
    cast:
      thought:
        prop: nakuls-cloud-thought
        at: [590, 300]
      nakul:
        puppet: nakul
        at: [230, 810]
        size: 1.65
        show: { face: eager, far-hand: open, near-hand: fist }
        turn: { head: 6, body: 3, far-arm: -62, far-forearm: -40, near-arm: 38, near-forearm: -88 }
      zoya:
        puppet: zoya
        at: [990, 810]
        size: 1.62
        flip: true
        show: { face: surprised, far-hand: pointing, near-hand: fist }
        turn: { head: 10, body: 4, far-arm: -70, far-forearm: -14, far-hand: 40, near-arm: 38, near-forearm: -88 }
      table:
        prop: nakuls-table
        at: [600, 900]
        size: 1.5
      box:
        prop: nakuls-rainbow-box
        at: [600, 880]
        size: 1.4
      mine:
        prop: nakuls-idli
        at: [396, 850]
        size: 1.54
        hidden: true
      hers:
        prop: nakuls-idli
        at: [804, 850]
        size: 1.54
        hidden: true
    film:
      start:
        thought: { hidden: true }
        zoya: { turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0, far-hand: 0, body: 0 } }
        nakul: { show: { face: smiling }, turn: { far-arm: 0, far-forearm: 0 } }
        camera: { at: [700, 480], zoom: 1.15 }
      line 1:
        - zoya: { turn: { body: 9, head: 14 } }
        - zoya: { settle, talk, wave: far-hand }
          camera: settle
          length: 2
      line 2:
        - nakul: { settle, talk }
          thought: { appear, pulse }
          length: 1.4
        - hers: { appear, jump: [780, 440], size: 1.3 }
          mine: appear
          box: { show: { idlis: none } }
          zoya: { show: { face: eager, far-hand: open }, turn: { head: 0, far-arm: -25, far-forearm: -87, far-hand: 0 } }
          nakul: talk
        - mine: { jump: [492, 400], size: 1.3 }
          nakul: { nod, show: { face: laughing } }
          zoya: { show: { face: laughing } }

  - backdrop: nakul-school-yard
    show: { sky: rainbow }
    camera: { at: [620, 420], zoom: 1.16 }
    cast:
      nakul:
        puppet: nakul
        at: [440, 762]
        size: 1.15
        show: { pose: sitting, face: amazed, near-hand: resting, far-hand: fist }
        turn: { head: -12, near-arm: -18, near-forearm: -36, far-arm: -64, far-forearm: -56, near-shin: -18 }
      carrot:
        prop: nakuls-bite
        at: [599, 449]
        size: 1.05
        tilt: 36
        show: { food: carrot }
        on: nakul.far-hand
      zoya:
        puppet: zoya
        at: [800, 758]
        size: 1.12
        flip: true
        show: { pose: sitting, face: laughing, near-hand: open }
        turn: { head: -6, far-arm: -14, far-forearm: -96, near-arm: 96, near-forearm: 40, far-shin: -22 }
      mango:
        prop: nakuls-bite
        at: [671, 499]
        size: 0.95
        show: { food: mango }
        on: zoya.far-hand
      box:
        prop: nakuls-rainbow-box
        at: [622, 634]
        size: 0.48
        show: { stripes: four, idlis: none }
    film:
      start:
        backdrop: { show: { sky: clear } }
        box: { show: { stripes: six } }
        nakul: { show: { face: munching, far-hand: fist }, turn: { head: 3, far-arm: 30, far-forearm: -146 } }
        zoya: { show: { face: munching, near-hand: resting, far-hand: fist }, turn: { near-arm: -18, near-forearm: -36, far-arm: 7, far-forearm: -142 } }
        camera: { at: [620, 500], zoom: 1.7 }
      line 1:
        - nakul: { nod, wave: near-shin }
          zoya: { nod, wave: far-shin }
          box: { show: { stripes: four } }
        - box: wobble
          backdrop: { show: { sky: rainbow } }
          zoya: nod
          camera: { at: [620, 400], zoom: 1.05 }
      line 2:
        - nakul: settle
          zoya: { show: { face: amazed }, turn: { head: -12 } }
        - nakul: { talk, show: { face: smiling }, turn: { head: -4 } }
          camera: settle
        - nakul: { nod, show: { face: munching, far-hand: fist }, turn: { far-arm: 12, far-forearm: -143 } }
          zoya: { settle, bounce }
