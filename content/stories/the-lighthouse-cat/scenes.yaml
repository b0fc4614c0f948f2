cover:
  backdrop: pompon-foggy-sea
  show: { air: clear }
  cast:
    hold:
      prop: pompons-rowing-boat
      at: [400, 960]
      size: 1.9
      on: boat
      show: { side: far }
    pompon:
      puppet: pompon
      at: [720, 770]
      size: 2.15
      show: { face: curious }
      turn: { head: -5, near-ear: 6, far-ear: -6 }
    boat:
      prop: pompons-rowing-boat
      at: [400, 960]
      size: 1.9

pages:
  - backdrop: pompon-kitchen
    camera: { at: [610, 470], zoom: 1.08 }
    cast:
      yann:
        puppet: pompons-keeper-yann
        at: [450, 850]
        size: 1.1
        flip: true
        show: { face: laughing, far-hand: fist, near-hand: fist }
        turn: { head: -8, far-arm: 14, far-forearm: -110, near-arm: 38, near-forearm: -88 }
      pan:
        prop: pompons-frying-pan
        at: [310, 499]
        flip: true
        on: yann.far-hand
      pancake:
        prop: pompons-flying-pancake
        at: [240, 330]
        size: 1.25
        tilt: -16
      pompon:
        puppet: pompon
        at: [850, 526]
        size: 1.22
        show: { face: listening }
        turn: { head: 5, near-ear: 16, far-ear: 14 }
    film:
      start:
        pompon: { show: { face: curious }, turn: { head: 0, near-ear: 6, far-ear: -6 } }
        pancake: { at: [196, 478], tilt: 0 }
        yann: { show: { face: smiling }, turn: { head: 4 } }
        camera: { at: [860, 380], zoom: 1.8 }
      line 1:
        - pompon: { wave: tail, nod }
        - pompon: { wave: near-front-leg, shake, show: { face: snooty }, turn: { near-front-leg: -70, near-ear: -40, far-ear: 40 } }
      line 2:
        - yann: { wave: far-hand, show: { face: laughing } }
          pancake: { jump: [196, 477], spin }
          pompon: { show: { face: curious }, turn: { near-front-leg: 0 } }
          camera: settle
        - yann: { nod, turn: { head: -8 } }
          pancake: { jump: [196, 478], spin }
        - pompon: { settle, wave: [near-ear, far-ear] }
          camera: { at: [800, 400], zoom: 1.4 }

  - backdrop: pompon-jetty
    show: { weather: sunset }
    cast:
      mast:
        prop: annicks-boat
        at: [900, 836]
        on: hull
        flip: true
        show: { side: far }
      annick:
        puppet: pompons-friend-annick
        at: [830, 820]
        size: 0.92
        flip: true
        on: hull
        show: { face: eager, far-hand: open, near-hand: fist }
        turn: { head: -4, far-arm: -70, far-forearm: -30, near-arm: 104, near-forearm: 30 }
      hull:
        prop: annicks-boat
        at: [900, 836]
        flip: true
      rings:
        prop: pompons-bell-rings
        at: [976, 322]
        on: hull
      pompon:
        puppet: pompon
        at: [330, 712]
        size: 1.15
        show: { pose: standing, face: snooty }
        turn: { head: -12, near-ear: -40, far-ear: 40, near-front-leg: -44 }
      sardine:
        prop: pompons-sardine
        at: [560, 420]
        size: 1.15
        flip: true
        tilt: 20
    film:
      start:
        hull: { at: [1400, 836] }
        annick: { turn: { near-arm: 104, near-forearm: 30, far-arm: 0, far-forearm: 0 } }
        sardine: { hidden: true, at: [690, 470] }
        pompon: { at: [410, 712], show: { face: listening }, turn: { head: 0, near-ear: 6, far-ear: -6, near-front-leg: 0 } }
      line 1:
        - pompon: { wave: [near-ear, far-ear], show: { face: alert } }
          rings: pulse
          mast: { wave: bell }
          hull: { move: [1200, 836] }
        - hull: { move: [900, 836] }
          mast: { wave: bell }
          rings: pulse
          pompon: { wave: tail, show: { face: happy } }
          length: 1.5
      line 2:
        - sardine: { appear, jump: [500, 560], spin, vanish }
          annick: settle
          rings: vanish
          pompon: { show: { face: meowing } }
        - annick: { talk, show: { far-hand: open, near-hand: fist }, turn: { far-arm: -38, far-forearm: -42, near-arm: 38, near-forearm: -88 } }
          pompon: { show: { face: alert } }
        - pompon: { walk, settle, shake }
          camera: { at: [480, 540], zoom: 1.35 }

  - backdrop: pompon-kitchen
    show: { outside: fog }
    camera: { at: [730, 420], zoom: 1.45 }
    cast:
      yann:
        puppet: pompons-keeper-yann
        at: [540, 850]
        size: 1.12
        show: { face: alarmed, far-hand: open, near-hand: resting }
        turn: { head: -3, body: 4, far-arm: 16, far-forearm: -108, near-arm: -8, near-forearm: -112 }
      pancakes:
        prop: pompons-pancakes
        at: [770, 526]
        size: 0.9
      pompon:
        puppet: pompon
        at: [960, 526]
        show: { face: worried }
        turn: { near-ear: -40, far-ear: 40, head: 4 }
    film:
      start:
        backdrop: { show: { outside: sunset } }
        yann: { at: [330, 850], show: { face: smiling }, turn: { body: 0 } }
        pancakes: { at: [530, 500] }
        pompon: { show: { face: curious }, turn: { near-ear: 6, far-ear: -6 } }
        camera: { at: [860, 340], zoom: 1.9 }
      line 1:
        - backdrop: { show: { outside: fog } }
          pompon: { show: { face: alert }, turn: { head: -14 } }
          length: 2
        - pompon: { settle, tremble }
      line 2:
        - yann: { walk: [540, 850] }
          pancakes: { move: [770, 526] }
          camera: settle
        - yann: { settle, talk, show: { far-hand: pointing }, turn: { far-arm: -86, far-forearm: -20 } }
          pompon: { flip: true, wave: [near-ear, far-ear] }
          length: 1.6

  - backdrop: pompon-jetty
    show: { weather: fog }
    camera: { at: [520, 440], zoom: 1.3 }
    cast:
      lantern:
        prop: pompons-lantern
        at: [403, 365]
        size: 0.9
        on: yann.far-hand
      yann:
        puppet: pompons-keeper-yann
        at: [230, 712]
        size: 0.92
        show: { face: worried, near-hand: open, far-hand: fist }
        turn: { body: 6, head: 6, near-arm: 70, near-forearm: 137, far-arm: -50, far-forearm: -76 }
      pompon:
        puppet: pompon
        at: [480, 722]
        size: 0.94
        show: { face: alert }
        turn: { near-ear: 24, far-ear: 22, head: -4 }
      bell:
        prop: pompons-far-bell
        at: [860, 450]
        size: 0.6
      rings:
        prop: pompons-bell-rings
        at: [860, 450]
        size: 0.75
    film:
      start:
        yann: { at: [-40, 700], turn: { near-arm: 0, near-forearm: 0, body: 0 } }
        pompon: { at: [130, 722], show: { pose: standing, face: worried }, turn: { near-ear: -40, far-ear: 40 } }
        bell: { hidden: true }
        rings: { hidden: true }
      line 1:
        - yann: { run: [230, 712] }
          pompon: { run: [450, 722] }
        - yann: { settle, show: { face: proud } }
          pompon: { move: [480, 722], show: { pose: sitting } }
        - yann: { shake, show: { face: worried } }
      line 2:
        - pompon: { settle, wave: [near-ear, far-ear] }
          camera: { at: [560, 480], zoom: 1.4 }
        - bell: { appear, wobble }
          rings: { appear, pulse }
          pompon: { wave: [near-ear, far-ear] }

  - backdrop: pompon-jetty
    show: { weather: fog }
    camera: { at: [720, 500], zoom: 1.28 }
    cast:
      hold:
        prop: pompons-rowing-boat
        at: [880, 836]
        size: 0.88
        on: boat
        flip: true
        show: { side: far }
      yann:
        puppet: pompons-keeper-yann
        at: [980, 938]
        size: 0.92
        flip: true
        on: boat
        show: { pose: sitting, face: eager, far-hand: open, near-hand: resting }
        turn: { far-arm: -38, far-forearm: -42, near-arm: -8, near-forearm: -112 }
      pompon:
        puppet: pompon
        at: [610, 600]
        tilt: 12
        show: { pose: standing, paws: leaping, face: brave }
        turn: { near-front-leg: -62, far-front-leg: -76, near-back-leg: 56, far-back-leg: 44, tail: -26, head: -10 }
      boat:
        prop: pompons-rowing-boat
        at: [880, 836]
        size: 0.88
        flip: true
      thought:
        prop: pompons-thought-of-annick
        at: [560, 450]
        size: 0.84
        hidden: true
    film:
      start:
        yann: { at: [760, 810], show: { pose: standing }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0 } }
        pompon: { at: [400, 716], tilt: 0, show: { face: alert }, turn: { near-front-leg: 0, far-front-leg: 0, near-back-leg: 0, far-back-leg: 0, tail: 0, head: 0 } }
      line 1:
        - yann: { talk, walk: [980, 810] }
          boat: wobble
        - yann: settle
          length: 0.4
        - yann: { talk, wave: far-hand }
      line 2:
        - pompon: { tremble, show: { face: worried }, turn: { head: 22, near-ear: -40, far-ear: 40 } }
          camera: { at: [560, 480], zoom: 1.6 }
        - pompon: { show: { face: brave }, turn: { head: -8, near-ear: 6, far-ear: -6 } }
          thought: { appear, vanish }
        - pompon: { jump: [740, 744], size: 0.9 }
          yann: { show: { face: laughing } }
          boat: wobble
          camera: settle

  - backdrop: pompon-foggy-sea
    camera: { at: [610, 510], zoom: 1.36 }
    cast:
      hold:
        prop: pompons-rowing-boat
        at: [570, 806]
        size: 1.15
        on: yann
        show: { side: far }
      yann:
        puppet: pompons-keeper-yann
        at: [400, 909]
        show: { pose: sitting, face: keen, near-hand: fist, far-hand: fist }
        turn: { body: -9, near-arm: -34, near-forearm: -52, far-arm: 50, far-forearm: -96 }
      pompon:
        puppet: pompon
        at: [770, 686]
        size: 1.12
        on: yann
        show: { pose: standing, face: brave }
        turn: { near-ear: 38, far-ear: 34, head: -4 }
      boat:
        prop: pompons-rowing-boat
        at: [570, 806]
        size: 1.15
        on: yann
      oar:
        prop: pompons-oar
        at: [471, 624]
        on: yann.near-hand
    film:
      start:
        yann: { at: [330, 909] }
        pompon: { show: { face: worried }, turn: { head: 20, near-ear: -40, far-ear: 40 } }
        camera: { at: [730, 560], zoom: 2 }
      line 1:
        - pompon: { wave: near-front-leg, show: { face: snooty }, turn: { near-front-leg: -40 } }
        - pompon: { wave: tail, show: { face: brave }, turn: { near-front-leg: 0, head: -4, near-ear: 6, far-ear: -6 } }
          camera: settle
      line 2:
        - pompon: { turn: { near-ear: -38, far-ear: -38, head: -10 } }
          yann: { show: { near-hand: fist, far-hand: fist }, turn: { body: 12, near-arm: -74, near-forearm: -14, far-arm: -36, far-forearm: -24 } }
        - yann: { nod, move: [370, 883], show: { near-hand: fist, far-hand: fist }, turn: { body: -9, near-arm: -34, near-forearm: -52, far-arm: 50, far-forearm: -96 } }
        - pompon: { turn: { near-ear: 38, far-ear: 34, head: 4 } }
          yann: { show: { near-hand: fist, far-hand: fist }, turn: { body: 12, near-arm: -74, near-forearm: -14, far-arm: -36, far-forearm: -24 } }
        - yann: { nod, move: [470, 915], show: { near-hand: fist, far-hand: fist }, turn: { body: -9, near-arm: -34, near-forearm: -52, far-arm: 50, far-forearm: -96 } }

  - backdrop: pompon-foggy-sea
    cast:
      mast:
        prop: annicks-boat
        at: [1010, 740]
        size: 0.82
        on: hull
        flip: true
        show: { side: far }
      annick:
        puppet: pompons-friend-annick
        at: [940, 730]
        size: 0.8
        flip: true
        on: hull
        show: { face: laughing, far-hand: open, near-hand: fist }
        turn: { far-arm: -78, far-forearm: -46, near-arm: 108, near-forearm: 30 }
      hull:
        prop: annicks-boat
        at: [1010, 740]
        size: 0.82
        flip: true
      rings:
        prop: pompons-bell-rings
        at: [1072, 318]
        size: 0.8
        on: hull
      rock:
        prop: pompons-huge-rock
        at: [700, 770]
        size: 0.95
      hold:
        prop: pompons-rowing-boat
        at: [290, 822]
        size: 0.88
        on: yann
        show: { side: far }
      yann:
        puppet: pompons-keeper-yann
        at: [150, 921]
        size: 0.86
        show: { pose: sitting, face: alarmed, near-hand: fist, far-hand: fist }
        turn: { body: -14, near-arm: -34, near-forearm: -52, far-arm: 50, far-forearm: -96 }
      pompon:
        puppet: pompon
        at: [410, 730]
        size: 0.98
        on: yann
        show: { pose: standing, face: meowing }
        turn: { near-ear: 6, far-ear: -6, tail: 14 }
      boat:
        prop: pompons-rowing-boat
        at: [290, 822]
        size: 0.88
        on: yann
      oar:
        prop: pompons-oar
        at: [206, 671]
        size: 0.85
        on: yann.near-hand
    film:
      start:
        pompon: { show: { face: listening } }
        yann: { at: [-10, 921], show: { face: keen, near-hand: fist, far-hand: fist }, turn: { body: 12, near-arm: -74, near-forearm: -14, far-arm: -36, far-forearm: -24 } }
        hull: { at: [1500, 740] }
        annick: { show: { face: worried } }
        camera: { at: [380, 560], zoom: 1.5 }
      line 1:
        - pompon: { wave: [near-ear, far-ear], show: { face: alert } }
          yann: { move: [60, 921], show: { near-hand: fist, far-hand: fist }, turn: { body: -9, near-arm: -34, near-forearm: -52, far-arm: 50, far-forearm: -96 } }
        - pompon: { talk, bounce, show: { face: meowing } }
          yann: { move: [130, 921], show: { near-hand: fist, far-hand: fist }, turn: { body: 12, near-arm: -74, near-forearm: -14, far-arm: -36, far-forearm: -24 } }
        - yann: settle
          pompon: tremble
          camera: tremble
      line 2:
        - hull: settle
          mast: { wave: bell }
          rings: pulse
          annick: { wave: near-forearm }
          camera: settle
        - annick: { talk, wave: far-forearm, show: { face: laughing } }
          pompon: { bounce, show: { face: happy } }
          yann: { show: { face: laughing }, turn: { body: 0 } }

  - backdrop: pompon-foggy-sea
    camera: { at: [640, 500], zoom: 1.16 }
    cast:
      mast:
        prop: annicks-boat
        at: [150, 676]
        size: 0.62
        on: hull
        show: { side: far }
      annick:
        puppet: pompons-friend-annick
        at: [235, 670]
        size: 0.62
        on: hull
        show: { face: worried, near-hand: fist, far-hand: fist }
        turn: { near-arm: 10, near-forearm: -118, far-arm: -8, far-forearm: 140 }
      hull:
        prop: annicks-boat
        at: [150, 676]
        size: 0.62
      hold:
        prop: pompons-rowing-boat
        at: [600, 830]
        size: 0.95
        on: boat
        show: { side: far }
      yann:
        puppet: pompons-keeper-yann
        at: [470, 934]
        size: 0.92
        on: boat
        show: { pose: sitting, face: worried }
        turn: { head: -6, near-arm: 86, near-forearm: 107, far-arm: 0, far-forearm: -40 }
      pompon:
        puppet: pompon
        at: [750, 734]
        size: 1.15
        on: boat
        show: { face: sniffing, fur: wet }
        turn: { head: -22 }
      boat:
        prop: pompons-rowing-boat
        at: [600, 830]
        size: 0.95
      rope:
        prop: pompons-tow-rope
        at: [262, 654]
        size: 0.68
        tilt: 52
      smell:
        prop: pompons-pancake-smell
        at: [810, 536]
        size: 0.78
        tilt: -14
    film:
      start:
        smell: { hidden: true, size: 0.4 }
        rope: { hidden: true }
        yann: { flip: true, show: { face: smiling, near-hand: fist, far-hand: fist }, turn: { body: 12, near-arm: -74, near-forearm: -14, far-arm: -36, far-forearm: -24 } }
        pompon: { show: { face: curious }, turn: { head: 0 } }
        annick: { show: { face: smiling } }
      line 1:
        - yann: { wave: [near-forearm, far-forearm] }
          rope: appear
        - yann: { flip: false, shake, show: { face: worried, near-hand: resting, far-hand: resting }, turn: { body: 0, near-arm: -18, near-forearm: -36, far-arm: -4, far-forearm: -26 } }
        - yann: { settle, talk }
          annick: { show: { face: worried } }
      line 2:
        - pompon: { settle, nod }
          camera: { at: [800, 500], zoom: 1.7 }
        - pompon: { shake, show: { face: snooty }, turn: { head: -6 } }
        - smell: { appear, settle }
          pompon: { bounce, show: { face: happy }, turn: { head: -18, far-front-leg: -80 } }
          yann: { show: { face: eager } }
          annick: { show: { face: eager } }
          camera: { at: [780, 470], zoom: 1.35 }
          length: 1.4

  - backdrop: pompon-kitchen
    show: { outside: night }
    camera: { at: [560, 520], zoom: 1.14 }
    cast:
      yann:
        puppet: pompons-keeper-yann
        at: [930, 840]
        size: 1.02
        flip: true
        show: { face: laughing, near-hand: fist, far-hand: fist }
        turn: { head: -4, near-arm: 38, near-forearm: -88, far-arm: -42, far-forearm: 104 }
      stool:
        prop: pompons-stool
        at: [370, 850]
      pompon:
        puppet: pompon
        at: [360, 674]
        size: 1.15
        show: { pose: wrapped, face: happy }
        turn: { head: -6 }
      annick:
        puppet: pompons-friend-annick
        at: [650, 860]
        size: 1.05
        flip: true
        show: { face: laughing }
        turn: { body: 8, head: 2, far-arm: -44, far-forearm: -32, near-arm: -47, near-forearm: 1 }
      supper:
        prop: pompons-pancakes
        at: [554, 638]
        size: 1.1
        show: { dish: sardines }
        on: annick.near-hand
      sea:
        prop: pompons-way-home
        at: [600, 900]
        hidden: true
      lighthouse:
        prop: pompons-lighthouse
        at: [1020, 574]
        hidden: true
      hold:
        prop: pompons-rowing-boat
        at: [480, 800]
        size: 0.62
        on: boat
        hidden: true
        show: { side: far }
      rower:
        puppet: pompons-keeper-yann
        at: [390, 845]
        size: 0.58
        on: boat
        hidden: true
        show: { pose: sitting, face: eager, near-hand: fist, far-hand: fist }
        turn: { body: -9, near-arm: -34, near-forearm: -52, far-arm: 50, far-forearm: -96 }
      pilot:
        puppet: pompon
        at: [590, 736]
        size: 0.7
        on: boat
        hidden: true
        show: { face: sniffing }
        turn: { head: -18 }
      boat:
        prop: pompons-rowing-boat
        at: [480, 800]
        size: 0.62
        hidden: true
      oar:
        prop: pompons-oar
        at: [431, 680]
        size: 0.55
        on: boat
        hidden: true
      mast:
        prop: annicks-boat
        at: [60, 790]
        size: 0.55
        on: boat
        hidden: true
        show: { side: far }
      sailor:
        puppet: pompons-friend-annick
        at: [100, 784]
        size: 0.54
        on: boat
        hidden: true
        show: { face: eager, far-hand: open }
        turn: { far-arm: -78, far-forearm: -46 }
      hull:
        prop: annicks-boat
        at: [60, 790]
        size: 0.55
        on: boat
        hidden: true
      rope:
        prop: pompons-tow-rope
        at: [260, 710]
        size: 0.3
        tilt: 24
        on: boat
        hidden: true
    film:
      start:
        sea: { hidden: false }
        hold: { hidden: false }
        rower: { hidden: false }
        pilot: { hidden: false }
        boat: { hidden: false }
        oar: { hidden: false }
        mast: { hidden: false }
        sailor: { hidden: false }
        hull: { hidden: false }
        rope: { hidden: false }
        supper: { hidden: true }
        pompon: { show: { face: snooty, fur: wet }, turn: { near-ear: -40, far-ear: 40 } }
        camera: { at: [600, 450], zoom: 1 }
      line 1:
        - boat: { move: [620, 800] }
          pilot: nod
          sailor: { wave: far-forearm }
        - lighthouse: appear
          boat: { move: [860, 800] }
          pilot: { bounce, show: { face: happy } }
          rower: { show: { face: laughing } }
      line 2:
        - sea: vanish
          lighthouse: vanish
          hold: vanish
          rower: vanish
          pilot: vanish
          boat: vanish
          oar: vanish
          mast: vanish
          sailor: vanish
          hull: vanish
          rope: vanish
          length: 0.2
        - annick: { wave: far-forearm }
          pompon: { wobble, show: { face: listening } }
          camera: settle
          length: 1.5
        - pompon: { show: { face: alert, fur: dry }, turn: { near-ear: 6, far-ear: -6 } }
          supper: { appear, pulse }
        - pompon: { settle, bounce }
          yann: nod
          camera: { at: [460, 540], zoom: 1.55 }

  - backdrop: pompon-jetty
    show: { weather: morning }
    camera: { at: [780, 510], zoom: 1.32 }
    cast:
      mast:
        prop: annicks-boat
        at: [860, 846]
        size: 1.1
        on: hull
        flip: true
        show: { side: far }
      annick:
        puppet: pompons-friend-annick
        at: [1030, 836]
        size: 0.93
        flip: true
        on: hull
        show: { face: laughing, near-hand: fist, far-hand: open }
        turn: { head: -5, near-arm: 38, near-forearm: -88, far-arm: -78, far-forearm: -46 }
      pompon:
        puppet: pompon
        at: [690, 700]
        size: 1.08
        on: hull
        show: { face: happy }
        turn: { head: -6, tail: 24 }
      bucket:
        prop: pompons-bucket
        at: [690, 728]
        size: 1.08
        on: hull
      hull:
        prop: annicks-boat
        at: [860, 846]
        size: 1.1
        flip: true
    film:
      start:
        annick: { show: { face: eager }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0, head: -8 } }
        pompon: { at: [690, 770], size: 0.72, show: { face: curious } }
        camera: { at: [600, 450], zoom: 1 }
      line 1:
        - hull: wobble
          annick: { wave: head }
        - annick: { talk, wave: far-forearm, show: { far-hand: open }, turn: { far-arm: -78, far-forearm: -46 } }
          mast: { wave: bell }
      line 2:
        - pompon: { settle, wave: [near-ear, far-ear], show: { face: curious } }
          annick: { show: { face: tender }, turn: { head: 8, near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0 } }
          camera: { at: [760, 520], zoom: 1.6 }
        - pompon: { wave: far-front-leg, show: { face: happy }, turn: { far-front-leg: -120 } }
          annick: { settle, bounce }
        - hull: { move: [900, 840], wobble }
          camera: settle
