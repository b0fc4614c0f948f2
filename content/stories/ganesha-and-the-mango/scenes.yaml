cover:
  backdrop: mount-kailash
  show: { light: golden }
  cast:
    halo:
      prop: lotus-halo
      at: [500, 440]
    peacock:
      puppet: kartikeyas-peacock
      at: [1050, 300]
      size: 0.5
      tilt: -8
      show: { pose: flying }
    kartikeya:
      puppet: young-kartikeya
      size: 0.46
      at: [1030, 267]
      show: { pose: riding, face: bold }
      turn: { near-arm: 12, near-forearm: -14, far-arm: -42, far-forearm: -38 }
    ganesha:
      puppet: young-ganesha
      size: 1.9
      at: [500, 964]
      show: { pose: sitting, face: happy, far-hand: cupped }
      turn: { head: -4, near-arm: 37, near-forearm: -65, far-arm: -62, far-forearm: -22, far-hand: -6 }
    mango:
      prop: mango-of-wisdom
      at: [829, 634]
      on: ganesha.far-hand
      size: 1.9
    mouse:
      puppet: ganeshas-mouse
      at: [1000, 866]
      size: 1.25
      flip: true
      show: { face: eager }
      turn: { head: -12 }

pages:
  - backdrop: mount-kailash
    show: { light: morning }
    camera: { at: [600, 470], zoom: 1.15 }
    cast:
      seat:
        prop: kailash-seat
        at: [600, 830]
        size: 1.15
      shiva:
        puppet: shiva
        size: 1.15
        at: [446, 937]
        show: { pose: sitting, face: tender }
        turn: { head: 5, near-arm: 39, near-forearm: -70, far-arm: -30, far-forearm: 135 }
      parvati:
        puppet: parvati
        size: 1.15
        at: [770, 952]
        flip: true
        show: { pose: sitting, face: happy, far-hand: cupped }
        turn: { near-arm: 27, near-forearm: -137, far-arm: -28, far-forearm: -64, far-hand: 2 }
      mango:
        prop: mango-of-wisdom
        at: [576, 641]
        on: parvati.far-hand
        size: 1.05
    film:
      start:
        camera: { at: [600, 300], zoom: 1.2 }
        parvati: { show: { face: tender }, turn: { near-arm: 42, near-forearm: -76 } }
        shiva: { show: { face: calm }, turn: { head: 0, far-arm: 18, far-forearm: -64 } }
      line 1:
        - camera: settle
          shiva: nod
        - mango: pulse
          shiva: settle
        - parvati: { nod, show: { face: smiling } }
          camera: { at: [600, 540], zoom: 1.55 }
      line 2:
        - parvati: { settle, talk }
          mango: pulse
        - parvati: { talk, shake, show: { face: smiling, near-hand: pointing }, turn: { near-arm: 100, near-forearm: 60, near-hand: 10 } }
        - shiva: { nod, show: { face: smiling } }
          camera: settle

  - backdrop: mount-kailash
    show: { light: morning }
    cast:
      seat:
        prop: kailash-seat
        at: [300, 770]
        size: 0.94
      shiva:
        puppet: shiva
        size: 0.94
        at: [198, 857]
        show: { pose: sitting, face: smiling, near-hand: pointing }
        turn: { near-arm: 100, near-forearm: 60, near-hand: 10, far-arm: 18, far-forearm: -64 }
      parvati:
        puppet: parvati
        size: 0.94
        at: [405, 869]
        show: { pose: sitting, face: happy, far-hand: cupped }
        turn: { near-arm: 42, near-forearm: -76, far-arm: -28, far-forearm: -64, far-hand: 2 }
      mango:
        prop: mango-of-wisdom
        at: [562, 613]
        on: parvati.far-hand
        size: 0.85
      ganesha:
        puppet: young-ganesha
        at: [810, 860]
        size: 1.02
        flip: true
        show: { face: happy, trunk: raised }
        turn: { body: 5, near-arm: 24, near-forearm: -97, far-arm: -42, far-forearm: -38 }
      kartikeya:
        puppet: young-kartikeya
        at: [1060, 830]
        size: 1.02
        flip: true
        show: { face: bold, near-hand: fist }
        turn: { near-arm: 95, near-forearm: 60, far-arm: -42, far-forearm: -38 }
    film:
      start:
        kartikeya: { at: [1340, 830] }
        ganesha: { at: [1400, 850], show: { trunk: curled } }
        shiva: { show: { near-hand: open }, turn: { near-arm: 39, near-forearm: -70, near-hand: 0 } }
      line 1:
        - kartikeya: { run: [1060, 830], talk }
        - ganesha: { run: [810, 860], talk }
        - ganesha: { wave: trunk, show: { trunk: raised } }
          mango: pulse
      line 2:
        - shiva: { nod, show: { face: happy } }
          camera: { at: [400, 520], zoom: 1.45 }
        - shiva: { talk, wave: near-hand, show: { near-hand: pointing }, turn: { near-arm: 100, near-forearm: 60, near-hand: 10 } }
          length: 2
        - kartikeya: bounce
          ganesha: { show: { face: surprised, trunk: curled } }
          camera: settle

  - backdrop: mount-kailash
    show: { light: morning }
    camera: { at: [600, 520], zoom: 1.08 }
    cast:
      peacock:
        puppet: kartikeyas-peacock
        at: [900, 730]
        size: 0.98
      kartikeya:
        puppet: young-kartikeya
        size: 0.92
        at: [872, 667]
        show: { pose: riding, face: laughing, near-hand: fist }
        turn: { head: -8, near-arm: 95, near-forearm: 60, far-arm: -42, far-forearm: -38 }
      ganesha:
        puppet: young-ganesha
        at: [250, 866]
        size: 1.22
        show: { face: tender }
        turn: { head: 10, near-arm: 24, near-forearm: -97, far-arm: -43, far-forearm: 107 }
      mouse:
        puppet: ganeshas-mouse
        at: [540, 872]
        size: 0.95
        flip: true
        show: { face: wondering }
        turn: { head: -18 }
    film:
      start:
        kartikeya: { at: [640, 740], show: { pose: standing, face: bold }, turn: { far-arm: -12, far-forearm: -10 } }
        ganesha: { show: { face: smiling }, turn: { head: 0, near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10 } }
        mouse: { show: { face: smiling }, turn: { head: 0 } }
        camera: { at: [800, 500], zoom: 1.35 }
      line 1:
        - kartikeya: { jump: [872, 667], show: { pose: riding } }
        - kartikeya: { settle, talk }
          peacock: { wave: tail }
          length: 2
        - peacock: nod
      line 2:
        - ganesha: { show: { face: tender }, turn: { head: 10 } }
          camera: { at: [380, 640], zoom: 1.65 }
        - mouse: { show: { face: eager }, turn: { head: -18 } }
          ganesha: { settle, wobble }
        - mouse: { settle, tremble }
          camera: { at: [400, 650], zoom: 1.8 }

  - backdrop: kailash-ledge
    show: { view: sea }
    cast:
      rock:
        prop: kailash-rock
        at: [600, 800]
        size: 0.8
      peacock:
        puppet: kartikeyas-peacock
        at: [860, 540]
        size: 1.05
        tilt: -5
        show: { pose: flying }
      kartikeya:
        puppet: young-kartikeya
        size: 0.92
        at: [820, 469]
        on: peacock
        show: { pose: riding, face: bold, near-hand: fist }
        turn: { near-arm: 95, near-forearm: 60, far-arm: -42, far-forearm: -38 }
      mouse:
        puppet: ganeshas-mouse
        at: [330, 842]
        size: 1.1
        show: { face: straining }
        turn: { head: 12 }
      ganesha:
        puppet: young-ganesha
        size: 0.85
        at: [298, 828]
        on: mouse
        show: { pose: riding, face: worried }
        turn: { head: 6, near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 }
      puffs:
        prop: mouse-puffs
        at: [484, 760]
        size: 0.9
        on: mouse
    film:
      start:
        peacock: { at: [200, 480] }
        mouse: { at: [150, 842] }
        puffs: { hidden: true }
        camera: { at: [520, 340], zoom: 1.3 }
      line 1:
        - peacock: { fly: [600, 580], tilt: 4 }
          camera: { at: [700, 400], zoom: 1.2 }
        - peacock: { fly, settle }
          kartikeya: { wave: near-forearm, show: { face: laughing } }
      line 2:
        - mouse: { walk: [240, 842], tremble }
          puffs: appear
          camera: { at: [360, 660], zoom: 1.8 }
        - mouse: talk
          puffs: pulse
          ganesha: wobble
        - mouse: { walk, settle }

  - backdrop: kailash-ledge
    show: { view: desert }
    camera: { at: [560, 520], zoom: 1.2 }
    cast:
      rock:
        prop: kailash-rock
        at: [600, 770]
        size: 0.8
      peacock:
        puppet: kartikeyas-peacock
        at: [860, 480]
        size: 0.62
        tilt: 5
        show: { pose: flying }
      kartikeya:
        puppet: young-kartikeya
        size: 0.56
        at: [864, 439]
        on: peacock
        show: { pose: riding, face: laughing, near-hand: fist }
        turn: { near-arm: 95, near-forearm: 60, far-arm: -42, far-forearm: -38 }
      mouse:
        puppet: ganeshas-mouse
        at: [540, 846]
        size: 1.05
        flip: true
        show: { face: calm }
        turn: { head: 12 }
      ganesha:
        puppet: young-ganesha
        at: [270, 856]
        size: 1.15
        show: { face: tender }
        turn: { body: 12, head: 8, near-arm: 12, near-forearm: -125, far-arm: -26, far-forearm: -74 }
    film:
      start:
        peacock: { at: [300, 400] }
        ganesha: { at: [560, 842], flip: true, show: { pose: riding, face: worried }, turn: { body: 0, far-arm: -42, far-forearm: -46, far-hand: -10 } }
        mouse: { show: { face: straining } }
        camera: { at: [600, 480], zoom: 1.1 }
      line 1:
        - peacock: { fly: [620, 370], tilt: -6 }
          camera: { at: [680, 500], zoom: 1.15 }
        - peacock: { fly, settle }
          kartikeya: { wave: near-forearm }
      line 2:
        - ganesha: { talk, show: { face: tender } }
          camera: { at: [440, 620], zoom: 1.5 }
        - ganesha: { jump, settle }
          mouse: { show: { face: weary } }
        - ganesha: { talk, wave: far-hand }
          mouse: settle
          length: 2

  - backdrop: mount-kailash
    show: { light: golden }
    camera: { at: [600, 500], zoom: 1.28 }
    cast:
      parvati:
        puppet: parvati
        size: 1.08
        at: [860, 981]
        flip: true
        show: { pose: sitting, face: tender, shawl: given }
        turn: { body: 4, head: 2, near-arm: 27, near-forearm: -137, far-arm: -33, far-forearm: -62 }
      ganesha:
        puppet: young-ganesha
        at: [600, 874]
        show: { pose: sitting, face: eager, shawl: worn, trunk: raised }
        turn: { near-ear: 12, far-ear: 12, near-arm: 12, near-forearm: -125, far-arm: -43, far-forearm: 107 }
      shiva:
        puppet: shiva
        size: 1.04
        at: [372, 816]
        show: { face: tender, near-hand: fist }
        turn: { body: 7, head: 8, near-arm: 54, near-forearm: -93, far-arm: -24, far-forearm: -88 }
      mouse:
        puppet: ganeshas-mouse
        at: [770, 840]
        size: 0.55
        flip: true
        show: { face: eager }
        turn: { head: -14 }
      spark:
        prop: glints
        at: [660, 390]
        size: 1
    film:
      start:
        ganesha: { show: { face: thinking, shawl: none, trunk: curled, near-hand: fist }, turn: { near-ear: 0, far-ear: 0, near-arm: -33, near-forearm: -123 } }
        parvati: { show: { shawl: worn }, turn: { body: 0, far-arm: 23, far-forearm: -72 } }
        shiva: { turn: { body: 0, far-arm: -12, far-forearm: -10 } }
        spark: { hidden: true }
        mouse: { show: { face: calm } }
      line 1:
        - ganesha: { wave: near-hand, turn: { head: -6 } }
        - parvati: settle
          ganesha: { show: { shawl: worn, near-hand: open }, turn: { near-arm: 12, near-forearm: -125 } }
        - shiva: { settle, wave: far-hand }
          ganesha: { show: { face: smiling } }
      line 2:
        - ganesha: { wobble, show: { face: calm } }
          camera: { at: [600, 610], zoom: 2 }
        - ganesha: { wave: [near-ear, far-ear], show: { face: surprised } }
        - ganesha: { settle, bounce }
          spark: { appear, pulse }
          mouse: settle
          camera: settle

  - backdrop: mount-kailash
    show: { light: golden }
    cast:
      path:
        prop: circling-path
        at: [600, 760]
      behind:
        puppet: young-ganesha
        at: [1010, 720]
        size: 0.8
        flip: true
        hidden: true
        show: { face: calm, near-hand: cupped, far-hand: cupped }
        turn: { near-arm: 11, near-forearm: -115, near-hand: -64, far-arm: -18, far-forearm: 120, far-hand: 76 }
      follower:
        puppet: ganeshas-mouse
        at: [1100, 730]
        size: 0.55
        flip: true
        hidden: true
        show: { face: happy }
      seat:
        prop: kailash-seat
        at: [560, 740]
        size: 1
      shiva:
        puppet: shiva
        size: 1
        at: [452, 834]
        show: { pose: sitting, face: smiling }
        turn: { near-arm: 39, near-forearm: -70, far-arm: -44, far-forearm: -112, far-hand: -18 }
      parvati:
        puppet: parvati
        size: 1
        at: [672, 846]
        show: { pose: sitting, face: tender, shawl: given }
        turn: { head: 6, near-arm: 27, near-forearm: -137, far-arm: 23, far-forearm: -72 }
      mouse:
        puppet: ganeshas-mouse
        at: [680, 866]
        size: 0.75
        show: { face: calm }
        turn: { head: -20, near-front-leg: -45 }
      ganesha:
        puppet: young-ganesha
        at: [930, 856]
        show: { face: calm, near-hand: cupped, far-hand: cupped }
        turn: { head: 5, near-leg: 14, near-shin: 10, far-leg: -16, far-shin: 8, near-arm: 11, near-forearm: -115, near-hand: -64, far-arm: -18, far-forearm: 120, far-hand: 76 }
    film:
      start:
        ganesha: { at: [240, 840], show: { face: smiling, near-hand: open, far-hand: open }, turn: { near-leg: 0, near-shin: 0, far-leg: 0, far-shin: 0, near-arm: 12, near-forearm: -14, near-hand: 0, far-arm: -12, far-forearm: -10, far-hand: 0 } }
        mouse: { at: [70, 850], turn: { near-front-leg: 0 } }
        path: { show: { rounds: none } }
        parvati: { show: { face: surprised } }
        shiva: { turn: { far-arm: 18, far-forearm: -64, far-hand: 0 } }
      line 1:
        - ganesha: { nod, show: { face: calm, near-hand: cupped, far-hand: cupped }, turn: { near-arm: 11, near-forearm: -115, near-hand: -64, far-arm: -18, far-forearm: 120, far-hand: 76 } }
        - ganesha: { walk: [1000, 820] }
          mouse: { walk: [800, 860] }
          length: 2.5
        - ganesha: { vanish, flip: true, size: 0.8, walk: [1010, 720] }
          mouse: { vanish, walk: [1000, 800] }
          length: 0.5
      line 2:
        - behind: { appear, walk: [190, 720], vanish }
          follower: { appear, walk: [330, 720], vanish }
          path: { show: { rounds: one } }
          length: 1.5
        - ganesha: { flip: false, size: 1, move: [200, 820] }
          mouse: { move: [60, 830] }
          path: { show: { rounds: two } }
          length: 0.1
        - ganesha: { appear, walk: [560, 870] }
          mouse: { appear, walk: [340, 866] }
          path: { show: { rounds: three } }
        - ganesha: { walk, settle }
          mouse: { walk, settle }
          parvati: settle
          shiva: settle

  - backdrop: mount-kailash
    show: { light: golden }
    cast:
      seat:
        prop: kailash-seat
        at: [270, 720]
        size: 0.88
      shiva:
        puppet: shiva
        size: 0.88
        at: [175, 802]
        show: { pose: sitting, face: happy }
        turn: { near-arm: 39, near-forearm: -70, far-arm: -30, far-forearm: 135 }
      parvati:
        puppet: parvati
        size: 0.88
        at: [369, 814]
        show: { pose: sitting, face: tender, shawl: given }
        turn: { near-arm: 27, near-forearm: -137, far-arm: 23, far-forearm: -72 }
      peacock:
        puppet: kartikeyas-peacock
        at: [1010, 800]
        size: 0.95
        flip: true
      kartikeya:
        puppet: young-kartikeya
        size: 0.98
        at: [1016, 748]
        flip: true
        on: peacock
        show: { pose: riding, face: surprised, hair: cloudy }
        turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -38 }
      ganesha:
        puppet: young-ganesha
        at: [650, 872]
        size: 1.15
        show: { face: smiling }
        turn: { near-arm: 85, head: -4, near-forearm: 36, near-hand: 10, far-arm: -22, far-forearm: 132 }
      mouse:
        puppet: ganeshas-mouse
        at: [380, 870]
        size: 0.7
        show: { face: happy }
        turn: { head: -10 }
    film:
      start:
        peacock: { at: [1300, 300], tilt: 14, show: { pose: flying } }
        kartikeya: { show: { face: bold, far-hand: fist }, turn: { far-arm: -100, far-forearm: -55 } }
        ganesha: { turn: { near-arm: 12, near-forearm: -14, near-hand: 0, far-arm: -12, far-forearm: -10 } }
        parvati: { show: { face: smiling }, turn: { near-arm: 42, near-forearm: -76 } }
        shiva: { show: { face: smiling }, turn: { far-arm: 18, far-forearm: -64 } }
      line 1:
        - peacock: { fly: [1010, 800], tilt: 0 }
        - kartikeya: { talk, show: { face: laughing } }
          peacock: settle
          camera: { at: [900, 520], zoom: 1.5 }
        - kartikeya: { talk, show: { face: sly, far-hand: pointing }, turn: { far-arm: -78, far-forearm: -14 } }
      line 2:
        - ganesha: { talk, show: { near-hand: cupped, far-hand: cupped }, turn: { near-arm: 11, near-forearm: -115, near-hand: -64, far-arm: -18, far-forearm: 120, far-hand: 76 } }
          camera: { at: [600, 580], zoom: 1.6 }
        - ganesha: { settle, talk }
          parvati: settle
          shiva: settle
          camera: { at: [460, 560], zoom: 1.3 }
          length: 1.6
        - kartikeya: settle
          camera: settle

  - backdrop: palani-hill
    show: { light: sunset }
    cast:
      shiva:
        puppet: shiva
        at: [160, 790]
        size: 0.92
        show: { face: tender }
        turn: { near-arm: 12, near-forearm: -14, far-arm: -30, far-forearm: 135 }
      parvati:
        puppet: parvati
        at: [330, 800]
        size: 0.92
        show: { face: tender, shawl: given }
        turn: { near-arm: 27, near-forearm: -137, far-arm: -12, far-forearm: -10 }
      peacock:
        puppet: kartikeyas-peacock
        at: [830, 672]
        size: 0.62
        flip: true
      kartikeya:
        puppet: young-kartikeya
        size: 1.15
        at: [970, 968]
        show: { pose: sitting, face: sad, near-hand: fist, far-hand: fist }
        turn: { head: 10, near-arm: -2, near-forearm: -120, far-arm: -10, far-forearm: 119 }
      ganesha:
        puppet: young-ganesha
        at: [560, 860]
        size: 1.1
        show: { face: happy, near-hand: cupped }
        turn: { head: 4, near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 }
      mango:
        prop: mango-of-wisdom
        at: [392, 682]
        on: ganesha.near-hand
        size: 0.7
      mouse:
        puppet: ganeshas-mouse
        at: [380, 876]
        size: 0.6
        show: { face: eager }
    film:
      start:
        parvati: { at: [170, 800], show: { far-hand: cupped }, turn: { far-arm: -62, far-forearm: -22, far-hand: -6 } }
        shiva: { at: [50, 780] }
        ganesha: { at: [480, 850], show: { face: smiling }, turn: { far-arm: -12, far-forearm: -10, far-hand: 0 } }
        mango: { hidden: true }
        mouse: { at: [200, 876] }
        peacock: { flip: false, at: [660, 520], show: { pose: flying } }
        kartikeya: { size: 0.62, at: [656, 482], show: { pose: riding, face: cross } }
        camera: { at: [400, 520], zoom: 1.2 }
      line 1:
        - parvati: nod
          mango: { appear, pulse }
          ganesha: nod
        - kartikeya: shake
          ganesha: { show: { face: worried } }
          parvati: { show: { far-hand: open }, turn: { far-arm: -12, far-forearm: -10, far-hand: 0 } }
        - kartikeya: { move: [826, 634] }
          peacock: { fly: [830, 672] }
          camera: settle
          length: 1.4
        - kartikeya: { jump, settle }
          peacock: settle
          length: 0.7
      line 2:
        - ganesha: { walk: [560, 860] }
          parvati: { walk, settle }
          shiva: { walk, settle }
          mouse: { walk, settle }
        - ganesha: { settle, talk }
          camera: { at: [740, 600], zoom: 1.5 }
        - ganesha: { talk, show: { trunk: raised } }
          kartikeya: { flip: true, show: { face: surprised }, turn: { head: 0 } }

  - backdrop: palani-hill
    show: { light: starlit }
    camera: { at: [610, 515], zoom: 1.27 }
    cast:
      shiva:
        puppet: shiva
        size: 1.02
        at: [290, 955]
        show: { pose: sitting, face: laughing }
        turn: { head: 6, near-arm: 39, near-forearm: -70, far-arm: -42, far-forearm: -38 }
      parvati:
        puppet: parvati
        size: 1.02
        at: [670, 945]
        flip: true
        show: { pose: sitting, face: tender, shawl: given }
        turn: { head: 8, near-arm: 42, near-forearm: -76, far-arm: -42, far-forearm: -38 }
      kartikeya:
        puppet: young-kartikeya
        at: [490, 943]
        show: { pose: sitting, face: laughing }
        turn: { head: -4, near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 }
      ganesha:
        puppet: young-ganesha
        size: 1.02
        at: [900, 903]
        flip: true
        show: { pose: sitting, face: sly, far-hand: cupped }
        turn: { near-arm: 37, near-forearm: -65, far-arm: -62, far-forearm: -22, far-hand: -6 }
      mango:
        prop: mango-of-wisdom
        at: [730, 725]
        on: ganesha.far-hand
        size: 0.85
      tale:
        prop: whale-tale
        at: [520, 280]
        size: 0.8
        tilt: -8
      mouse:
        puppet: ganeshas-mouse
        at: [250, 860]
        size: 0.55
        show: { face: laughing }
    film:
      start:
        kartikeya: { show: { face: sad }, turn: { near-arm: 45, near-forearm: -79, near-hand: 0, far-arm: 22, far-forearm: -74, far-hand: 0 } }
        tale: { hidden: true }
        ganesha: { show: { face: smiling }, turn: { far-arm: -28, far-forearm: -64, far-hand: 2 } }
        shiva: { show: { face: tender } }
      line 1:
        - kartikeya: { talk, show: { face: smiling }, turn: { far-arm: -42, far-forearm: -46, far-hand: -10 } }
          tale: appear
        - kartikeya: { talk, show: { face: happy }, turn: { near-arm: 122, near-forearm: 24, far-arm: -122, far-forearm: -24, far-hand: 0 } }
          tale: pulse
        - kartikeya: settle
          shiva: settle
          parvati: nod
      line 2:
        - ganesha: { turn: { far-arm: -62, far-forearm: -22, far-hand: -6 } }
          mango: pulse
          tale: vanish
          camera: { at: [700, 640], zoom: 1.7 }
        - ganesha: { settle, talk }
          kartikeya: { show: { face: surprised } }
          length: 2
        - kartikeya: { bounce, show: { face: laughing, far-hand: cupped }, turn: { far-arm: -62, far-forearm: -22, far-hand: -6 } }
          ganesha: { show: { face: laughing } }
          parvati: { show: { face: laughing } }
          mouse: hop
          camera: settle
