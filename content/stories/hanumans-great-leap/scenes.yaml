cover:
  backdrop: sea-to-lanka
  show: { weather: brooding }
  cast:
    sun:
      prop: leap-sun
      at: [680, 380]
    wind:
      prop: father-wind
      at: [240, 700]
      size: 1.1
      tilt: -24
    hanuman:
      puppet: hanuman
      size: 1.45
      at: [330, 790]
      tilt: 34
      show: { pose: aloft, face: bold, near-hand: fist, far-hand: fist }
      turn: { head: -34, far-arm: -140, near-leg: 16, near-shin: 24, far-leg: -70, far-shin: 95, tail: -34, near-arm: 55, near-forearm: -30, far-forearm: -8 }
    mace:
      prop: hanumans-mace
      at: [912, 146]
      tilt: 191
      size: 1.15
      show: { pose: raised }

pages:
  - backdrop: southern-shore
    cast:
      tall:
        puppet: vanara-scout
        at: [376, 680]
        size: 0.6
        show: { far-hand: pointing }
        turn: { near-arm: 12, near-forearm: -14, far-arm: -78, far-forearm: -14 }
      small:
        puppet: vanara-scout
        at: [670, 680]
        size: 0.5
        show: { near-hand: fist }
        turn: { near-arm: -27, near-forearm: -134, far-arm: -12, far-forearm: -10 }
      last:
        puppet: vanara-scout
        at: [90, 740]
        size: 0.66
        turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 }
      jambavan:
        puppet: jambavan
        at: [230, 850]
        size: 0.85
        show: { face: worried, near-hand: fist }
        turn: { near-arm: 53, near-forearm: -89, far-arm: -12, far-forearm: -10 }
      hanuman:
        puppet: hanuman
        at: [520, 860]
        size: 0.85
        show: { face: longing }
        turn: { near-arm: 19, near-forearm: -130, far-arm: -12, far-forearm: -10 }
      angada:
        puppet: angada
        at: [840, 850]
        size: 0.9
        show: { near-hand: fist, far-hand: pointing }
        turn: { tail: -50, near-arm: 62, near-forearm: -105, far-arm: -78, far-forearm: -14 }
      scout:
        puppet: vanara-scout
        at: [686, 876]
        size: 0.66
        show: { face: surprised }
        turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 }
      lanka:
        prop: lanka-vision
        at: [900, 210]
        size: 1.05
    film:
      start:
        lanka: { hidden: true }
        angada: { at: [480, 830], show: { far-hand: open }, turn: { far-arm: -12, far-forearm: -10 } }
        hanuman: { at: [260, 860] }
        jambavan: { at: [40, 850] }
        scout: { at: [380, 876], show: { face: worried }, turn: { near-arm: 12, near-forearm: -14, near-hand: 0, far-arm: -12, far-forearm: -10, far-hand: 0 } }
        camera: { at: [400, 600], zoom: 1.4 }
      line 1:
        - angada: { walk: [840, 850] }
          hanuman: { walk: [520, 860] }
          jambavan: { walk: [230, 850] }
          scout: { walk: [686, 876] }
          camera: settle
          length: 2
        - scout: { settle, hop }
          angada: { wobble, show: { face: surprised } }
          small: shake
      line 2:
        - lanka: appear
          angada: settle
          camera: { at: [880, 340], zoom: 1.5 }
        - lanka: pulse
        - hanuman: { turn: { head: -8 } }
          angada: shake
          tall: { wave: far-forearm }
          camera: settle

  - backdrop: southern-shore
    camera: { at: [570, 560], zoom: 1.4 }
    cast:
      angada:
        puppet: angada
        at: [290, 740]
        size: 0.78
        show: { face: thinking, near-hand: fist, far-hand: fist }
        turn: { near-leg: 12, near-shin: 8, far-leg: -12, far-shin: 6, near-arm: -25, near-forearm: -136, far-arm: -63, far-forearm: 105 }
      rock:
        prop: shore-rock
        at: [700, 866]
        size: 0.9
      mace:
        prop: hanumans-mace
        at: [446, 866]
        size: 0.8
        tilt: 24
      hanuman:
        puppet: hanuman
        at: [680, 897]
        show: { pose: sitting, face: sad, far-hand: cupped }
        turn: { head: 10, body: 4, near-arm: 45, near-forearm: -81, far-arm: -28, far-forearm: -64, far-hand: 2 }
      ring:
        prop: ramas-ring
        at: [869, 674]
        on: hanuman.far-hand
    film:
      start:
        angada: { at: [160, 740], turn: { near-leg: 0, near-shin: 0, far-leg: 0, far-shin: 0 } }
        camera: { at: [330, 560], zoom: 1.7 }
      line 1:
        - angada: { walk: [400, 740], talk, show: { far-hand: pointing }, turn: { far-arm: -78, far-forearm: -14 } }
        - angada: { flip: true, walk: [290, 740], talk, show: { face: worried, near-hand: open, far-hand: open }, turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 } }
        - angada: shake
          length: 0.6
      line 2:
        - hanuman: { turn: { head: 14 } }
          angada: settle
          camera: { at: [720, 580], zoom: 1.8 }
        - ring: pulse
          hanuman: { show: { face: tender } }
      line 3:
        - hanuman: { talk, show: { face: sad }, turn: { near-arm: 19, near-forearm: -130 } }
        - hanuman: { talk, show: { face: longing }, turn: { head: -8 } }
          camera: { at: [820, 560], zoom: 1.5 }
        - hanuman: { settle, shake }

  - backdrop: southern-shore
    camera: { at: [640, 500], zoom: 1.25 }
    cast:
      rock:
        prop: shore-rock
        at: [520, 880]
        size: 1.3
      jambavan:
        puppet: jambavan
        at: [370, 844]
        size: 0.98
        show: { pose: sitting, face: sly, far-hand: pointing }
        turn: { near-arm: 37, near-forearm: -66, far-arm: -42, far-forearm: -100, far-hand: -20 }
      hanuman:
        puppet: hanuman
        size: 0.95
        at: [690, 886]
        flip: true
        show: { pose: sitting, face: smiling, far-hand: cupped }
        turn: { head: -4, near-arm: 45, near-forearm: -81, far-arm: -28, far-forearm: -64, far-hand: 2 }
      memory:
        prop: sun-mango-memory
        at: [920, 290]
        size: 0.86
        tilt: 6
    film:
      start:
        jambavan: { at: [130, 780], show: { pose: standing, face: smiling, far-hand: open }, turn: { near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10, far-hand: 0 } }
        hanuman: { show: { face: sad, far-hand: open }, turn: { head: 12, far-arm: 22, far-forearm: -75, far-hand: 0 } }
        memory: { hidden: true }
      line 1:
        - jambavan: { walk: [370, 780] }
          length: 2
        - jambavan: { move: [370, 844], show: { pose: sitting }, turn: { near-arm: 37, near-forearm: -66, far-arm: 14, far-forearm: -59 } }
        - hanuman: { show: { face: longing }, turn: { head: 0 } }
      line 2:
        - jambavan: { settle, talk }
        - memory: { appear, pulse }
          jambavan: talk
          camera: { at: [760, 420], zoom: 1.35 }
        - memory: bounce
          jambavan: { talk, show: { face: happy } }
          hanuman: { show: { face: wondering } }
      line 3:
        - hanuman: { nod, show: { face: smiling } }
          memory: vanish
          camera: { at: [560, 540], zoom: 1.6 }
        - hanuman: { talk, show: { face: happy, far-hand: cupped }, turn: { far-arm: -28, far-forearm: -64, far-hand: 2 } }
          length: 2
        - jambavan: { nod, show: { face: sly } }

  - backdrop: southern-shore
    camera: { at: [580, 540], zoom: 1.95 }
    cast:
      rock:
        prop: shore-rock
        at: [560, 890]
        size: 1.3
      hanuman:
        puppet: hanuman
        size: 0.95
        at: [700, 892]
        flip: true
        show: { pose: sitting, face: surprised }
        turn: { head: -3, near-arm: 19, near-forearm: -130, far-arm: 22, far-forearm: -75 }
      jambavan:
        puppet: jambavan
        at: [430, 855]
        show: { pose: sitting, face: smiling }
        turn: { body: 4, head: 2, near-arm: 37, near-forearm: -66, far-arm: -36, far-forearm: -69 }
    film:
      start:
        jambavan: { show: { face: sly, far-hand: pointing }, turn: { body: 0, far-arm: -42, far-forearm: -100, far-hand: -20 } }
        hanuman: { show: { face: smiling }, turn: { near-arm: 45, near-forearm: -81 } }
        camera: { at: [520, 540], zoom: 1.6 }
      line 1:
        - jambavan: { talk, wave: far-hand }
        - hanuman: { nod, show: { face: laughing } }
          jambavan: { talk, show: { face: laughing } }
        - jambavan: { talk, show: { face: tender, far-hand: open }, turn: { far-arm: 14, far-forearm: -59, far-hand: 0 } }
          hanuman: { show: { face: wondering } }
      line 2:
        - jambavan: settle
          camera: settle
        - jambavan: talk
          length: 1.6
        - hanuman: settle
          camera: { at: [660, 540], zoom: 2.3 }

  - backdrop: southern-shore
    show: { light: bright }
    cast:
      wind:
        prop: father-wind
        at: [900, 330]
        size: 1.1
        tilt: -20
      hanuman:
        puppet: hanuman
        at: [600, 850]
        size: 1.42
        show: { face: bold, near-hand: fist, far-hand: fist }
        turn: { head: -6, near-leg: 12, near-shin: -8, far-leg: -14, far-shin: 10, near-arm: 60, near-forearm: -101, far-arm: -100, far-forearm: -55 }
      jambavan:
        puppet: jambavan
        at: [190, 850]
        size: 0.4
        show: { face: laughing }
        turn: { near-arm: 12, near-forearm: -14, far-arm: -122, far-forearm: -24 }
      scout:
        puppet: vanara-scout
        at: [320, 866]
        size: 0.36
        show: { face: surprised }
        turn: { near-arm: 122, near-forearm: 24, far-arm: -122, far-forearm: -24 }
      angada:
        puppet: angada
        at: [880, 866]
        size: 0.4
        flip: true
        show: { face: laughing, near-hand: fist, far-hand: fist }
        turn: { head: -14, near-arm: 95, near-forearm: 60, far-arm: -100, far-forearm: -55 }
    film:
      start:
        hanuman: { size: 0.42, at: [600, 895], show: { pose: sitting, face: calm, near-hand: open, far-hand: open }, turn: { near-leg: 0, near-shin: 0, far-leg: 0, far-shin: 0, near-arm: 45, near-forearm: -81, far-arm: 22, far-forearm: -75 } }
        wind: { hidden: true, at: [420, 720], size: 0.6 }
        angada: { show: { face: surprised, near-hand: open, far-hand: open }, turn: { near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10 } }
        jambavan: { show: { face: smiling }, turn: { far-arm: -12, far-forearm: -10 } }
        camera: { at: [560, 720], zoom: 2.2 }
      line 1:
        - wind: { appear, move: [640, 700] }
          hanuman: tremble
        - hanuman: { move: [600, 850], show: { pose: standing, face: bold, near-hand: fist, far-hand: fist }, turn: { near-arm: 60, near-forearm: -101, far-arm: -61, far-forearm: 101 } }
          length: 0.5
        - hanuman: { size: 0.8 }
          camera: { at: [600, 580], zoom: 1.35 }
      line 2:
        - hanuman: settle
          wind: settle
          camera: settle
          length: 1.4
        - hanuman: talk
          angada: { settle, bounce }
          jambavan: settle
          scout: bounce
          camera: tremble
        - hanuman: { jump: [800, 500], size: 0.85, tilt: 42, show: { pose: aloft }, turn: { near-leg: 22, near-shin: 30, far-leg: -50, far-shin: 85, far-arm: -125, far-forearm: -8 } }

  - backdrop: sea-to-lanka
    cast:
      wind:
        prop: father-wind
        at: [250, 330]
        tilt: -4
      mainaka:
        puppet: mainaka
        at: [880, 850]
        size: 1.02
        flip: true
      hanuman:
        puppet: hanuman
        size: 0.98
        at: [440, 440]
        tilt: 62
        show: { pose: aloft, face: smiling, near-hand: fist }
        turn: { head: -44, near-leg: 16, near-shin: 30, far-leg: -24, far-shin: 70, tail: -30, near-arm: 55, near-forearm: -30, far-arm: -126, far-forearm: -38 }
      low:
        prop: leap-cloud
        at: [220, 600]
        size: 1.2
      high:
        prop: leap-cloud
        at: [1030, 190]
      swell:
        prop: sea-swell
        at: [600, 866]
    film:
      start:
        hanuman: { at: [0, 440], show: { face: bold, far-hand: fist }, turn: { far-arm: -125, far-forearm: -8 } }
        mainaka: { at: [880, 1400] }
        low: { at: [480, 400] }
        high: { at: [620, 280] }
        wind: { at: [-100, 330] }
      line 1:
        - hanuman: { fly: [240, 420] }
          low: settle
          high: settle
        - wind: settle
          hanuman: { fly, show: { face: laughing } }
      line 2:
        - mainaka: { move: [880, 850] }
          hanuman: { fly, show: { face: surprised } }
          camera: tremble
        - mainaka: talk
          hanuman: { fly, show: { face: happy } }
      line 3:
        - hanuman: { fly, settle }
          camera: { at: [740, 400], zoom: 1.2 }
        - hanuman: { talk, shake }
          mainaka: { show: { face: calm } }
        - hanuman: { fly: [660, 370], show: { face: bold, far-hand: fist }, turn: { far-arm: -125, far-forearm: -8 } }
          mainaka: { show: { face: laughing } }
          camera: settle

  - backdrop: sea-to-lanka
    show: { weather: brooding }
    cast:
      surasa:
        puppet: surasa
        at: [860, 870]
        size: 1.12
        flip: true
        show: { gape: widest }
      hanuman:
        puppet: hanuman
        size: 1.08
        at: [300, 720]
        tilt: 8
        show: { pose: aloft, face: bold, near-hand: fist, far-hand: fist }
        turn: { near-leg: 18, near-shin: 40, far-leg: -34, far-shin: 64, near-arm: 95, near-forearm: 60, far-arm: -100, far-forearm: -55 }
      swell:
        prop: sea-swell
        at: [600, 880]
    film:
      start:
        surasa: { at: [860, 1720], show: { gape: shut } }
        hanuman: { size: 0.55, at: [240, 540], tilt: 40, turn: { far-arm: -125, far-forearm: -8, near-arm: 55, near-forearm: -30 } }
      line 1:
        - surasa: { move: [860, 870] }
          hanuman: { tilt: -8, show: { face: surprised, near-hand: open, far-hand: open }, turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 } }
          camera: tremble
        - surasa: talk
          hanuman: fly
          length: 1.5
      line 2:
        - hanuman: { size: 0.8, move: [280, 630], tilt: 4, show: { face: bold, near-hand: fist, far-hand: fist }, turn: { near-arm: 60, near-forearm: -101, near-hand: 0, far-arm: -61, far-forearm: 101, far-hand: 0 } }
        - surasa: { wobble, show: { gape: wide } }
        - hanuman: settle
        - surasa: { tremble, show: { gape: widest } }

  - backdrop: sea-to-lanka
    show: { weather: brooding }
    camera: { at: [660, 400], zoom: 1.45 }
    cast:
      surasa:
        puppet: surasa
        at: [830, 900]
        size: 1.08
        flip: true
        show: { face: laughing }
        turn: { head: 6 }
      shine:
        prop: glints
        at: [410, 370]
        size: 0.9
      hanuman:
        puppet: hanuman
        size: 0.33
        at: [450, 560]
        show: { pose: aloft, face: calm, near-hand: cupped, far-hand: cupped }
        turn: { body: 16, head: 8, near-leg: 10, near-shin: 30, far-leg: -14, far-shin: 40, near-arm: 15, near-forearm: -119, near-hand: -63, far-arm: -20, far-forearm: 123, far-hand: 75 }
    film:
      start:
        surasa: { show: { face: bold, gape: widest }, turn: { head: 0 } }
        hanuman: { size: 1, at: [340, 720], show: { face: sly, near-hand: fist, far-hand: fist }, turn: { body: 0, near-arm: 60, near-forearm: -101, near-hand: 0, far-arm: -61, far-forearm: 101, far-hand: 0 } }
        shine: { hidden: true }
        camera: { at: [600, 450], zoom: 1.05 }
      line 1:
        - hanuman: { size: 0.14, move: [460, 560] }
        - hanuman: { fly: [795, 620], tilt: 50, turn: { far-arm: -125, far-forearm: -8 } }
          camera: { at: [700, 520], zoom: 1.7 }
        - hanuman: { flip: true, fly: [450, 560] }
          surasa: { show: { face: surprised } }
      line 2:
        - hanuman: settle
          surasa: { show: { gape: shut } }
          camera: { at: [520, 460], zoom: 2.2 }
        - hanuman: { talk, show: { face: smiling } }
          length: 1.5
        - hanuman: { talk, show: { face: sly }, turn: { body: 0 } }
      line 3:
        - surasa: { settle, bounce }
          camera: settle
        - shine: { appear, pulse }
          hanuman: settle
        - surasa: { talk, show: { face: smiling } }
          length: 2

  - backdrop: ashoka-grove
    camera: { at: [600, 480], zoom: 1.15 }
    cast:
      hanuman:
        puppet: hanuman
        size: 0.42
        at: [372, 532]
        show: { pose: aloft, face: surprised, near-hand: fist }
        turn: { body: 16, head: -6, near-leg: -10, near-shin: 40, far-leg: -40, far-shin: 56, near-arm: 55, near-forearm: -30, far-arm: -42, far-forearm: -46, far-hand: -10 }
      sita:
        puppet: sita
        size: 1.12
        at: [860, 1004]
        flip: true
        show: { pose: sitting }
        turn: { head: -7, near-arm: 40, near-forearm: -72, far-arm: 22, far-forearm: -69 }
    film:
      start:
        hanuman: { at: [60, 532], show: { face: sly } }
        camera: { at: [300, 480], zoom: 2 }
      line 1:
        - hanuman: { hop: [240, 532] }
        - hanuman: shake
          length: 0.6
        - hanuman: { jump: [372, 532] }
      line 2:
        - hanuman: settle
          camera: settle
        - sita: { turn: { head: 8 } }
          camera: { at: [840, 600], zoom: 1.7 }
        - sita: { turn: { head: -7 } }

  - backdrop: ashoka-grove
    camera: { at: [720, 480], zoom: 1.24 }
    cast:
      hanuman:
        puppet: hanuman
        size: 0.5
        at: [610, 438]
        show: { pose: sitting, face: singing, near-hand: cupped, far-hand: cupped }
        turn: { head: 6, near-arm: 15, near-forearm: -119, near-hand: -63, far-arm: -20, far-forearm: 123, far-hand: 75 }
      leaves:
        prop: ashoka-leaves
        at: [590, 404]
        size: 0.9
      song:
        prop: music-notes
        at: [740, 350]
        size: 0.7
      sita:
        puppet: sita
        size: 1.08
        at: [850, 1003]
        flip: true
        show: { pose: sitting, face: doubtful }
        turn: { head: -14, near-arm: 40, near-forearm: -72, far-arm: -37, far-forearm: 141 }
    film:
      start:
        hanuman: { show: { face: tender, near-hand: fist, far-hand: open }, turn: { near-arm: -25, near-forearm: -133, near-hand: 0, far-arm: 22, far-forearm: -75, far-hand: 0 } }
        song: { hidden: true, at: [700, 330] }
        sita: { show: { face: weary }, turn: { head: 4, far-arm: 22, far-forearm: -69 } }
        camera: { at: [660, 340], zoom: 2 }
      line 1:
        - hanuman: shake
        - leaves: wobble
          hanuman: { show: { near-hand: cupped, far-hand: cupped }, turn: { near-arm: 15, near-forearm: -119, near-hand: -63, far-arm: -20, far-forearm: 123, far-hand: 75 } }
        - hanuman: { settle, talk }
          song: { appear, move: [760, 400] }
          length: 2
      line 2:
        - sita: { show: { face: wondering }, turn: { head: -14 } }
          song: vanish
          camera: settle
        - sita: { settle, talk }
          hanuman: { show: { face: tender } }
        - sita: { talk, turn: { far-arm: -42, far-forearm: -46, far-hand: -10 } }

  - backdrop: ashoka-grove
    camera: { at: [690, 630], zoom: 1.9 }
    cast:
      sita:
        puppet: sita
        size: 1.08
        at: [820, 1003]
        flip: true
        show: { pose: sitting, face: tearful, far-hand: cupped }
        turn: { head: 8, near-arm: 28, near-forearm: -137, far-arm: -10, far-forearm: -88, far-hand: 9 }
      hanuman:
        puppet: hanuman
        size: 0.52
        at: [548, 836]
        show: { face: smiling, far-hand: cupped }
        turn: { head: -10, near-arm: 19, near-forearm: -130, far-arm: -62, far-forearm: -22, far-hand: -6 }
      ring:
        prop: ramas-ring
        at: [673, 709]
        on: sita.far-hand
        size: 0.85
      brought:
        prop: ramas-ring
        at: [660, 702]
        on: hanuman.far-hand
        size: 0.7
        hidden: true
      jewel:
        prop: sitas-jewel
        at: [820, 480]
        hidden: true
    film:
      start:
        hanuman: { at: [560, 390] }
        brought: { hidden: false }
        ring: { hidden: true }
        sita: { show: { face: doubtful }, turn: { near-arm: 40, near-forearm: -72 } }
      line 1:
        - hanuman: { jump: [548, 836] }
          sita: { show: { face: tender } }
        - hanuman: nod
          brought: vanish
          length: 0.6
        - ring: { appear, pulse }
          sita: { show: { face: surprised }, turn: { near-arm: 28, near-forearm: -137 } }
      line 2:
        - hanuman: { talk, show: { near-hand: cupped }, turn: { near-arm: 15, near-forearm: -119, near-hand: -63, far-arm: -20, far-forearm: 123, far-hand: 75 } }
          camera: { at: [620, 660], zoom: 2.3 }
          length: 2
        - hanuman: { talk, nod, show: { face: happy } }
          sita: { show: { face: tearful } }
      line 3:
        - sita: { turn: { near-arm: 140, near-forearm: 25 } }
          camera: settle
        - jewel: { appear, move: [650, 684] }
          sita: { show: { jewel: given }, turn: { near-arm: -42, near-forearm: -38 } }
          hanuman: { turn: { far-arm: -62, far-forearm: -22, far-hand: -6 } }
        - hanuman: { nod, show: { face: calm } }
          jewel: pulse

  - backdrop: ashoka-grove
    show: { light: dawn }
    camera: { at: [540, 560], zoom: 1.3 }
    cast:
      sita:
        puppet: sita
        size: 1.08
        at: [840, 1003]
        flip: true
        show: { pose: sitting, face: smiling, jewel: given }
        turn: { head: 4, near-arm: 40, near-forearm: -72, far-arm: -44, far-forearm: -112, far-hand: -18 }
      hanuman:
        puppet: hanuman
        size: 0.66
        at: [480, 846]
        show: { face: happy, far-hand: cupped }
        turn: { head: -8, near-arm: 19, near-forearm: -130, far-arm: -28, far-forearm: -64, far-hand: 2 }
      jewel:
        prop: sitas-jewel
        at: [603, 692]
        on: hanuman.far-hand
        size: 0.8
    film:
      start:
        sita: { turn: { far-arm: 22, far-forearm: -69, far-hand: 0 } }
        hanuman: { show: { face: smiling }, turn: { near-arm: 12, near-forearm: -14 } }
        camera: { at: [700, 620], zoom: 1.7 }
      line 1:
        - sita: { talk, show: { face: surprised }, turn: { far-arm: -42, far-forearm: -46, far-hand: -10 } }
        - sita: { talk, show: { face: happy }, turn: { head: 8 } }
          hanuman: { show: { face: laughing } }
      line 2:
        - hanuman: { talk, show: { face: calm }, turn: { near-arm: 19, near-forearm: -130 } }
          camera: { at: [540, 640], zoom: 2 }
        - hanuman: { settle, talk }
          sita: { nod, show: { face: smiling } }
      line 3:
        - hanuman: { show: { face: calm }, turn: { body: 24 } }
          sita: settle
          camera: settle
        - hanuman: { flip: true, walk: [450, 820], show: { face: bold }, turn: { body: 0 } }
        - hanuman: { jump: [430, 440], size: 0.36, tilt: 42, show: { pose: aloft, near-hand: fist }, turn: { near-leg: 22, near-shin: 30, far-leg: -50, far-shin: 85, near-arm: 55, near-forearm: -30 } }
          camera: { at: [420, 480], zoom: 1.25 }
          length: 1.5
