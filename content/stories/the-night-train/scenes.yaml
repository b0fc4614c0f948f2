cover:
  backdrop: charu-viaduct
  cast:
    cloud:
      prop: charus-steam-cloud
      at: [500, 462]
    charu:
      puppet: charu-lying
      at: [520, 388]
      size: 1.38
      show: { face: asleep }
      turn: { near-arm: -20, near-forearm: -30 }
    train:
      prop: charus-train
      at: [560, 704]
      size: 1.1

pages:
  - backdrop: charu-city-platform
    camera: { at: [620, 500], zoom: 1.12 }
    cast:
      papa:
        puppet: charus-papa
        at: [400, 850]
        size: 1.04
        show: { face: laughing, near-hand: fist, far-hand: open }
        turn: { near-arm: 6, near-forearm: 0, far-arm: -38, far-forearm: -42, head: 4 }
      case:
        prop: charus-suitcase
        at: [315, 656]
        on: papa.near-hand
      charu:
        puppet: charu
        at: [810, 698]
        size: 0.95
        flip: true
        show: { face: eager, far-hand: open, near-hand: fist }
        turn: { far-arm: -78, far-forearm: -46, near-arm: 77, near-forearm: -26, head: -5, far-leg: -14 }
    film:
      start:
        papa: { at: [90, 850], show: { face: smiling } }
        charu: { at: [290, 850], flip: false, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0, far-leg: 0 } }
        camera: { at: [450, 520], zoom: 1.2 }
      line 1:
        - charu: { walk: [690, 830] }
          papa: { walk: [400, 850] }
          camera: settle
          length: 2
        - charu: { jump: [790, 742], show: { face: laughing } }
      line 2:
        - charu: { settle, talk }
          camera: { at: [700, 500], zoom: 1.3 }
        - charu: { talk, show: { face: keen, near-hand: fist, far-hand: fist }, turn: { near-arm: 38, near-forearm: -88, far-arm: -42, far-forearm: 104 } }
        - charu: { talk, show: { face: eager, near-hand: open, far-hand: open }, turn: { near-arm: 58, near-forearm: 34, far-arm: -58, far-forearm: -14 } }
          papa: { nod, show: { face: laughing } }

  - backdrop: charu-compartment
    show: { view: city, light: warm }
    camera: { at: [600, 490], zoom: 1.36 }
    cast:
      charu:
        puppet: charu
        at: [380, 779]
        size: 1.14
        show: { pose: sitting, face: munching, near-hand: fist }
        turn: { far-arm: 22, far-forearm: -92, near-arm: -35, near-forearm: -138, head: -3 }
      rice:
        prop: charus-lemon-rice
        at: [497, 575]
        size: 0.95
        on: charu.far-hand
      papa:
        puppet: charus-papa
        at: [860, 854]
        size: 1.08
        flip: true
        show: { pose: sitting, face: eager }
        turn: { far-arm: 19, far-forearm: -80, near-arm: 5, near-forearm: -103, head: 5 }
      bowl:
        prop: charus-lemon-rice
        at: [721, 566]
        on: papa.far-hand
    film:
      start:
        backdrop: { turn: { scenery: 0.9 } }
        charu: { show: { face: smiling }, turn: { near-arm: -44, near-forearm: -63 } }
      line 1:
        - charu: { nod, show: { face: munching }, turn: { near-arm: -36, near-forearm: -138 } }
          backdrop: { turn: { scenery: 0.5 } }
          papa: { show: { face: munching }, turn: { near-arm: -35, near-forearm: -132 } }
        - charu: { show: { face: amazed }, turn: { near-arm: -44, near-forearm: -63 } }
          backdrop: { turn: { scenery: 0 } }
          papa: { nod, turn: { near-arm: -22, near-forearm: -78 } }
      line 2:
        - charu: { wobble, wave: [near-shin, far-shin], show: { face: laughing } }
          papa: { wobble, show: { face: laughing } }
          backdrop: { turn: { scenery: -0.5 } }
        - charu: { talk, shake, show: { face: keen, near-hand: fist }, turn: { near-arm: 38, near-forearm: -88 } }
          papa: { show: { face: smiling } }
          backdrop: { turn: { scenery: -0.9 } }
          camera: { at: [500, 480], zoom: 1.6 }

  - backdrop: charu-compartment
    show: { view: city, light: warm, berth: bed }
    camera: { at: [740, 470], zoom: 1.65 }
    cast:
      pillow:
        prop: charus-pillow
        at: [480, 640]
        size: 0.85
      papa:
        puppet: charus-papa
        at: [990, 850]
        size: 1.08
        flip: true
        show: { face: laughing, near-hand: fist, far-hand: fist }
        turn: { head: 6, far-arm: -1, far-forearm: -74, near-arm: 5, near-forearm: -101 }
      blanket:
        prop: charus-blanket
        at: [890, 690]
        size: 0.95
        on: papa
        show: { fold: held }
      charu:
        puppet: charu
        at: [660, 794]
        size: 1.25
        show: { pose: sitting, face: staring, near-hand: pointing, far-hand: pointing }
        turn: { near-arm: 76, near-forearm: 129, near-hand: 20, far-arm: -72, far-forearm: -90, far-hand: -24 }
    film:
      start:
        backdrop: { show: { berth: seat }, turn: { scenery: 0.6 } }
        pillow: { hidden: true }
        blanket: { hidden: true }
        charu: { show: { face: sleepy, near-hand: resting, far-hand: resting }, turn: { near-arm: -18, near-forearm: -36, near-hand: 0, far-arm: -4, far-forearm: -26, far-hand: 0, body: 7, head: 8 } }
        papa: { show: { face: smiling }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0 } }
        camera: { at: [680, 480], zoom: 1.25 }
      line 1:
        - papa: { show: { far-hand: open }, turn: { body: 10, far-arm: -38, far-forearm: -42 } }
          backdrop: { show: { berth: bed }, turn: { scenery: 0.3 } }
        - pillow: { appear, bounce }
          charu: { show: { face: yawning } }
        - papa: { settle, nod }
          blanket: appear
          backdrop: { turn: { scenery: 0 } }
      line 2:
        - charu: { bounce, show: { face: keen }, turn: { body: 0, head: 0 } }
          camera: settle
        - charu: settle
          backdrop: { turn: { scenery: -0.3 } }
        - charu: tremble
          papa: nod
          camera: { at: [680, 440], zoom: 2.1 }

  - backdrop: charu-night-fields
    cast:
      heron:
        puppet: charus-sleeping-heron
        at: [908, 260]
        size: 0.85
      buffalo:
        puppet: charus-sleeping-buffalo
        at: [1000, 790]
        size: 1.15
      inside:
        prop: charus-carriage-window
        at: [340, 846]
        on: carriage
        show: { side: inside }
      charu:
        puppet: charu
        at: [310, 848]
        size: 1.15
        on: carriage
        show: { face: yawning, far-hand: open, pose: sitting }
        turn: { head: -6, far-arm: -9, far-forearm: -142 }
      carriage:
        prop: charus-carriage-window
        at: [340, 846]
    film:
      start:
        carriage: { at: [250, 846] }
        charu: { show: { face: eager, far-hand: pointing }, turn: { far-arm: -84, far-forearm: -8 } }
        camera: { at: [500, 500], zoom: 1.1 }
      line 1:
        - charu: { show: { face: amazed, far-hand: pointing }, turn: { far-arm: -108, far-forearm: -8 } }
          carriage: { move: [340, 846] }
          length: 0.4
        - buffalo: nod
          camera: { at: [880, 640], zoom: 1.45 }
        - heron: wobble
          camera: { at: [950, 360], zoom: 1.4 }
      line 2:
        - charu: { show: { face: sleepy }, turn: { far-arm: 0, far-forearm: 0, head: 8 } }
          carriage: tremble
          camera: { at: [420, 500], zoom: 1.35 }
        - charu: { talk, shake }
        - charu: settle
          camera: settle

  - backdrop: charu-compartment
    show: { view: moon, light: blue, berth: bed }
    camera: { at: [730, 450], zoom: 1.45 }
    cast:
      papa:
        puppet: charus-papa
        at: [960, 854]
        size: 1.08
        flip: true
        show: { pose: sitting, face: snoring }
        turn: { head: -12, body: -4, near-arm: -24, near-forearm: -36, far-arm: 24, far-forearm: 30 }
      blanket:
        prop: charus-blanket
        at: [968, 636]
        size: 1.08
        flip: true
      snore:
        prop: charus-snore
        at: [900, 340]
        size: 0.8
        flip: true
      charu:
        puppet: charu
        at: [730, 776]
        size: 1.12
        show: { pose: sitting, face: tender }
        turn: { body: 12, head: -2, far-arm: -64, far-forearm: -73, near-arm: -75, near-forearm: -24 }
    film:
      start:
        papa: { show: { face: eager, near-hand: resting }, turn: { head: 4, body: 0, near-arm: -8, near-forearm: -112 } }
        blanket: { hidden: true, at: [900, 700] }
        snore: { hidden: true }
        charu: { at: [680, 776], show: { face: smiling, near-hand: resting, far-hand: resting }, turn: { body: 0, near-arm: -18, near-forearm: -36, far-arm: -4, far-forearm: -26 } }
        backdrop: { turn: { scenery: 0.9 } }
      line 1:
        - papa: talk
          backdrop: { turn: { scenery: 0.6 } }
          length: 1.5
        - papa: { show: { face: yawning }, turn: { head: -6 } }
        - papa: settle
          snore: { appear, pulse }
          backdrop: { turn: { scenery: 0.3 } }
      line 2:
        - charu: settle
          blanket: { appear, settle }
        - charu: { flip: true, show: { face: amazed, near-hand: resting, far-hand: pointing }, turn: { body: 0, head: -8, near-arm: -18, near-forearm: -36, far-arm: -108, far-forearm: -8 } }
          backdrop: { turn: { scenery: -0.4 } }
          camera: { at: [620, 420], zoom: 1.6 }
          snore: pulse
        - charu: { wave: far-forearm, show: { far-hand: open } }
          backdrop: { turn: { scenery: -0.9 } }

  - backdrop: charu-compartment
    show: { view: moon, light: blue, berth: bed }
    camera: { at: [660, 470], zoom: 1.1 }
    cast:
      papa:
        puppet: charus-papa
        at: [1040, 854]
        size: 1.08
        flip: true
        show: { pose: sitting, face: snoring }
        turn: { head: -12, body: -4, near-arm: -24, near-forearm: -36, far-arm: 24, far-forearm: 30 }
      blanket:
        prop: charus-blanket
        at: [1048, 636]
        size: 1.08
        flip: true
        on: papa
      snore:
        prop: charus-snore
        at: [960, 400]
        size: 0.8
        flip: true
      pillow:
        prop: charus-pillow
        at: [220, 640]
        size: 0.85
      charu:
        puppet: charu
        at: [380, 776]
        size: 1.12
        show: { pose: sitting, face: sleepy, near-hand: fist, far-hand: fist }
        turn: { head: 6, near-arm: 95, near-forearm: 129, near-hand: 30, far-arm: -60, far-forearm: -111, far-hand: -20 }
      pad:
        prop: charus-picture
        at: [549, 580]
        size: 0.45
        tilt: -12
        show: { drawing: blank }
        on: collector.far-hand
      collector:
        puppet: charus-ticket-collector
        at: [790, 860]
        size: 1.1
        flip: true
        show: { face: tender, near-hand: pointing }
        turn: { body: 9, head: 6, near-arm: -26, near-forearm: -124, near-hand: -20, far-arm: -24, far-forearm: -50, near-leg: 9, far-leg: -6 }
    film:
      start:
        collector: { at: [1480, 860], show: { face: smiling }, turn: { body: 4, near-arm: 0, near-forearm: 0, near-hand: 0 } }
        charu: { show: { near-hand: resting, far-hand: resting }, turn: { near-arm: -18, near-forearm: -36, near-hand: 0, far-arm: -4, far-forearm: -26, far-hand: 0 } }
        backdrop: { turn: { scenery: 0.6 } }
        camera: { at: [860, 440], zoom: 1.35 }
      line 1:
        - collector: { walk: [790, 860] }
          snore: pulse
          backdrop: { turn: { scenery: 0.1 } }
          camera: settle
          length: 2
        - collector: { settle, talk }
      line 2:
        - charu: { settle, talk }
          camera: { at: [520, 460], zoom: 1.5 }
        - charu: { wave: [near-hand, far-hand], show: { face: yawning } }
          backdrop: { turn: { scenery: -0.3 } }
        - charu: { talk, show: { face: sleepy, near-hand: resting, far-hand: pointing }, turn: { near-arm: -18, near-forearm: -36, near-hand: 0, far-arm: -108, far-forearm: -8, far-hand: 0 } }
          collector: nod
          backdrop: { turn: { scenery: -0.7 } }
          length: 1.5

  - backdrop: charu-compartment
    show: { view: moon, light: blue, berth: bed }
    camera: { at: [560, 460], zoom: 1.52 }
    cast:
      pillow:
        prop: charus-pillow
        at: [300, 640]
        size: 0.95
        hidden: true
      sitter:
        puppet: charu
        at: [400, 771]
        size: 1.08
        hidden: true
        show: { pose: sitting, face: sleepy, near-hand: resting, far-hand: resting }
        turn: { near-arm: -18, near-forearm: -36, far-arm: -4, far-forearm: -26 }
      charu:
        puppet: charu-lying
        at: [460, 640]
        show: { face: sleepy }
        turn: { head: 12 }
      collector:
        puppet: charus-ticket-collector
        at: [810, 880]
        size: 1.1
        flip: true
        show: { face: smiling, near-hand: resting, far-hand: open }
        turn: { body: 4, head: 8, near-arm: -8, near-forearm: -112, far-arm: -60, far-forearm: -44 }
    film:
      start:
        charu: { hidden: true, turn: { head: 24 } }
        sitter: { hidden: false }
        pillow: { hidden: false }
        collector: { turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0, body: 0 } }
        backdrop: { turn: { scenery: 0.6 } }
      line 1:
        - collector: { talk, show: { near-hand: resting }, turn: { near-arm: -8, near-forearm: -112 } }
          backdrop: { turn: { scenery: 0.3 } }
        - collector: { talk, show: { far-hand: open }, turn: { head: 8, far-arm: -20, far-forearm: -60 } }
          sitter: { show: { face: yawning } }
          backdrop: { turn: { scenery: 0 } }
      line 2:
        - sitter: { talk, nod, show: { face: sleepy } }
          length: 1.5
        - sitter: { vanish, turn: { body: -40 } }
          pillow: vanish
          length: 0.6
        - charu: { appear, turn: { head: 4 } }
          collector: { nod, show: { face: tender } }
          camera: { at: [470, 500], zoom: 1.8 }
          backdrop: { turn: { scenery: -0.4 } }
          length: 1.4

  - backdrop: charu-compartment
    show: { view: river, light: blue, berth: bed }
    camera: { at: [570, 450], zoom: 1.25 }
    cast:
      boat:
        prop: charus-sleeping-boat
        at: [610, 476]
        size: 0.95
      charu:
        puppet: charu-lying
        at: [720, 640]
        size: 1.05
        flip: true
        show: { face: asleep }
      collector:
        puppet: charus-ticket-collector
        at: [260, 870]
        size: 1.12
        show: { face: smiling, far-hand: open }
        turn: { head: -2, body: 1, near-arm: 0, near-forearm: -10, far-arm: -34, far-forearm: -76 }
    film:
      start:
        charu: { show: { face: sleepy }, turn: { head: 10 } }
        collector: { turn: { far-arm: 0, far-forearm: 0 } }
        backdrop: { turn: { scenery: 0.7 } }
      line 1:
        - collector: { settle, talk }
          backdrop: { turn: { scenery: 0.35 } }
          camera: { at: [520, 380], zoom: 1.6 }
        - boat: wobble
          collector: { talk, wave: far-hand }
          backdrop: { turn: { scenery: 0 } }
      line 2:
        - charu: { nod, show: { face: yawning } }
          collector: { show: { face: tender }, turn: { far-arm: -10, far-forearm: -20, head: 7 } }
          backdrop: { turn: { scenery: -0.3 } }
          camera: settle
        - charu: { talk, show: { face: sleepy } }
          camera: { at: [800, 520], zoom: 1.9 }
        - charu: settle
          backdrop: { turn: { scenery: -0.6 } }

  - backdrop: charu-compartment
    show: { view: hills, light: blue, berth: bed }
    camera: { at: [570, 470], zoom: 1.5 }
    cast:
      charu:
        puppet: charu-lying
        at: [460, 640]
        show: { face: asleep }
        turn: { near-arm: -40, near-forearm: -10 }
      collector:
        puppet: charus-ticket-collector
        at: [850, 890]
        size: 1.1
        flip: true
        show: { face: tender, near-hand: resting }
        turn: { body: 14, head: 8, far-arm: 3, far-forearm: -104, near-arm: -8, near-forearm: -112 }
      picture:
        prop: charus-picture
        at: [610, 619]
        size: 0.72
        tilt: -6
        on: collector.far-hand
      hills:
        prop: charus-sleeping-hills
        at: [600, 900]
        hidden: true
      train:
        prop: charus-train
        at: [100, 704]
        size: 0.62
        hidden: true
    film:
      start:
        hills: { hidden: false }
        train: { hidden: false }
        picture: { show: { drawing: blank } }
        collector: { turn: { body: 4, far-arm: 66, far-forearm: -132 } }
        camera: { at: [600, 450], zoom: 1 }
      line 1:
        - train: { move: [400, 704], tremble }
        - train: { move: [720, 704], tremble }
          camera: { at: [680, 500], zoom: 1.15 }
      line 2:
        - hills: vanish
          train: { vanish, move: [780, 704] }
          length: 0.3
        - collector: { wave: near-hand, show: { near-hand: pointing }, turn: { near-arm: -55, near-forearm: -54 } }
          picture: { show: { drawing: done } }
          camera: settle
          length: 1.5
        - collector: settle
          backdrop: { turn: { scenery: -0.3 } }
        - charu: { show: { near-hand: fist }, turn: { head: 4 } }
          collector: nod
          camera: { at: [520, 520], zoom: 1.8 }

  - backdrop: charu-village-halt
    camera: { at: [650, 455], zoom: 1.36 }
    cast:
      papa:
        puppet: charus-papa
        at: [930, 800]
        size: 0.94
        flip: true
        show: { face: tender, near-hand: fist }
        turn: { head: 6, near-arm: 4, near-forearm: 0, far-arm: 10, far-forearm: -20 }
      case:
        prop: charus-suitcase
        at: [1001, 626]
        size: 0.9
        on: papa.near-hand
      grandpa:
        puppet: charus-grandpa
        at: [530, 880]
        size: 1.2
        show: { face: tender }
        turn: { head: 6, near-arm: -10, near-forearm: -60, far-arm: 1, far-forearm: -64 }
      charu:
        puppet: charu-in-shawl
        at: [500, 610]
        on: grandpa.body
      picture:
        prop: charus-picture
        at: [739, 558]
        size: 0.8
        tilt: 6
        on: grandpa.far-hand
    film:
      start:
        grandpa: { at: [440, 880], show: { face: smiling }, turn: { far-arm: 0, far-forearm: -30 } }
        picture: { hidden: true }
        camera: { at: [600, 400], zoom: 1 }
      line 1:
        - grandpa: { walk: [530, 880] }
          camera: settle
        - grandpa: { wobble, show: { face: tender }, turn: { head: -8, body: -3 } }
          papa: nod
      line 2:
        - grandpa: { settle, show: { face: laughing } }
          picture: appear
        - grandpa: { talk, show: { face: smiling } }
        - grandpa: { talk, show: { face: tender }, turn: { head: -10 } }
          charu: { turn: { head: 5 } }
          camera: { at: [540, 460], zoom: 1.8 }
          length: 1.5
