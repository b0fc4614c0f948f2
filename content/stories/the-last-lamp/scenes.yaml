cover:
  backdrop: rangoli-sky
  cast:
    meera:
      puppet: girl
      at: [510, 1074]
      size: 2.06
      show: { face: tender, near-hand: cupped, far-hand: cupped }
      turn: { head: 6, braid: 2, near-arm: -74, near-forearm: 18, near-hand: -28, far-arm: -24, far-forearm: -39, far-hand: -11 }
    lamp:
      prop: clay-lamp
      at: [756, 618]
      size: 2.6

pages:
  - backdrop: doorstep
    show: { light: dusk }
    cast:
      grandmother:
        puppet: grandmother
        at: [352, 642]
        size: 0.88
        show: { face: gentle }
        turn: { body: 4, head: 4, near-arm: -27, near-forearm: -31, near-hand: -13, far-arm: 30, far-forearm: -62, far-hand: -10 }
      ring:
        prop: lamp-ring
        at: [590, 756]
        show: { flames: unlit }
      meera:
        puppet: girl
        at: [968, 730]
        flip: true
        show: { face: eager, far-hand: pointing }
        turn: { body: 7, head: 6, near-arm: 56, near-forearm: -91, near-hand: -15, far-arm: -32, far-forearm: -28, far-hand: 25 }
    film:
      start:
        meera: { at: [1300, 730], show: { face: smiling, far-hand: open }, turn: { body: 0, head: 0, far-arm: 0, far-forearm: -10 } }
      line 1:
        - grandmother: nod
        - meera: { walk: [968, 730] }
        - meera: { bounce, show: { face: eager }, turn: { head: -8, far-arm: -70, far-forearm: -50 } }
      line 2:
        - meera: settle
        - ring: pulse
          camera: { at: [700, 560], zoom: 1.25 }
        - meera: nod
      line 3:
        - meera: { talk, wave: far-forearm, turn: { body: 12 } }
          grandmother: { shake, show: { face: knowing } }

  - backdrop: doorstep
    show: { light: dusk }
    camera: { at: [596, 452], zoom: 1.42 }
    cast:
      grandmother:
        puppet: grandmother
        at: [352, 642]
        size: 0.88
        show: { face: talking, near-hand: lamp, far-hand: turned-lamp }
        turn: { body: 6, head: 5, near-arm: -55, near-forearm: -29, near-hand: 2, far-arm: -26, far-forearm: -47, far-hand: 4 }
      meera:
        puppet: girl
        at: [880, 682]
        size: 0.92
        flip: true
        show: { pose: kneeling, face: fussing, far-hand: pointing }
        turn: { body: 20, braid: -14, near-arm: -9, near-forearm: -48, near-hand: -14, far-arm: -38, far-forearm: -23, far-hand: 21 }
      ring:
        prop: lamp-ring
        at: [510, 752]
        size: 0.88
        show: { flames: half-lit, ring: unfinished }
    film:
      start:
        grandmother: { show: { face: gentle, far-hand: cupped }, turn: { near-arm: -20, near-forearm: -64 } }
        camera: { at: [470, 420], zoom: 1.65 }
        meera: { show: { face: smiling }, turn: { body: 4, braid: 0, far-arm: -10 } }
      line 1:
        - grandmother: nod
        - grandmother: { turn: { near-arm: -55, near-forearm: -29 } }
        - grandmother: { show: { far-hand: turned-lamp } }
          length: 0.6
      line 2:
        - grandmother: { settle, talk, turn: { head: -4 } }
          camera: settle
        - grandmother: { talk, turn: { head: 6, near-arm: -44, near-forearm: -48 } }
          length: 2
      line 3:
        - meera: { talk, nod }
        - meera: { settle, talk, wave: far-hand }
          grandmother: { shake, show: { face: knowing } }

  - backdrop: town-lane
    show: { light: lit }
    cast:
      ring:
        prop: lamp-ring
        at: [340, 808]
        size: 0.68
        show: { flames: lit }
      meera:
        puppet: girl
        at: [960, 856]
        size: 0.88
        flip: true
        show: { face: puzzled, far-hand: open }
        turn: { head: -7, near-arm: 56, near-forearm: -91, near-hand: -8, far-arm: -14, far-forearm: -59, far-hand: -3 }
    film:
      start:
        meera: { at: [660, 846], show: { face: eager }, turn: { body: 10, head: 8 } }
        camera: { at: [480, 640], zoom: 1.5 }
      line 1:
        - ring: pulse
          meera: bounce
        - meera: { walk: [960, 856], turn: { body: 0, head: -6 } }
          camera: settle
        - meera: shake
      line 2:
        - meera: { wave: far-forearm, turn: { far-arm: -50 } }
        - meera: { settle, walk: [900, 850] }
          camera: { at: [760, 520], zoom: 1.55 }

  - backdrop: potters-door
    show: { light: dark }
    cast:
      cat:
        prop: sleeping-cat
        at: [1030, 434]
        size: 0.9
        flip: true
      velu:
        puppet: potter
        at: [750, 800]
        size: 1.04
        flip: true
        show: { pose: seated, face: talking, far-hand: open }
        turn: { body: 2, head: -3, near-arm: -29, near-forearm: -30, near-hand: -11, far-arm: -27, far-forearm: -47, far-hand: -12 }
      wheel:
        prop: potters-wheel
        at: [520, 852]
        size: 0.88
        flip: true
      meera:
        puppet: girl
        at: [262, 830]
        size: 1.02
        show: { face: concerned }
        turn: { head: 5, near-arm: 7, near-forearm: -113, near-hand: -16, far-arm: 28, far-forearm: -31, far-hand: 21 }
    film:
      start:
        meera: { at: [60, 830], show: { face: puzzled } }
        velu: { show: { face: gentle }, turn: { head: 10, far-arm: -6, far-forearm: -40 } }
      line 1:
        - meera: { walk: [262, 830] }
        - velu: { turn: { head: -3 } }
          camera: { at: [640, 500], zoom: 1.15 }
        - velu: { wave: far-forearm, turn: { far-arm: -44, far-forearm: -60 } }
          wheel: wobble
      line 2:
        - velu: { talk, show: { face: talking, far-hand: pointing }, turn: { head: -12, far-arm: -84, far-forearm: -62 } }
          meera: { turn: { head: -12 } }
          camera: { at: [640, 380] }
        - velu: { settle, talk }
          meera: settle
          camera: { at: [540, 520], zoom: 1.3 }
      line 3:
        - meera: { turn: { head: 14 } }
          velu: { talk, shake }
        - velu: { talk, show: { face: laughing }, turn: { far-arm: -62, far-forearm: -24 } }
          camera: settle
          length: 2

  - backdrop: doorstep
    show: { light: lit }
    camera: { at: [650, 480], zoom: 1.1 }
    cast:
      grandmother:
        puppet: grandmother
        at: [352, 642]
        size: 0.88
        show: { face: knowing }
        turn: { head: -3, near-arm: -27, near-forearm: -31, near-hand: -9, far-arm: 43, far-forearm: -71, far-hand: 6 }
      ring:
        prop: lamp-ring
        at: [510, 774]
        size: 0.88
        show: { flames: lit }
      thought:
        prop: gap-tooth-thought
        at: [920, 366]
        flip: true
      meera:
        puppet: girl
        at: [990, 1066]
        size: 1.56
        flip: true
        show: { face: thinking, near-hand: cupped }
        turn: { body: 4, head: 7, braid: -10, near-arm: -18, near-forearm: -123, near-hand: 33, far-arm: 31, far-forearm: -32, far-hand: 16 }
    film:
      start:
        thought: { hidden: true, size: 0.2 }
        meera: { show: { face: concerned }, turn: { head: 14, near-arm: 4, near-forearm: -50 } }
        grandmother: { show: { face: gentle } }
      line 1:
        - ring: pulse
        - meera: settle
        - thought: { settle, wobble }
          length: 2
      line 2:
        - meera: { talk, nod, show: { face: puzzled }, turn: { head: -4, near-arm: -20, near-forearm: -70 } }
          thought: vanish
        - meera: { talk, show: { face: concerned }, turn: { head: 10, near-arm: 4, near-forearm: -50 } }
      line 3:
        - grandmother: { turn: { head: 8 } }
          camera: { at: [470, 420], zoom: 1.6 }
        - grandmother: { settle, nod }

  - backdrop: town-lane
    show: { light: lit, focus: near }
    camera: { at: [620, 540], zoom: 1.4 }
    cast:
      meera:
        puppet: girl
        at: [520, 826]
        size: 1.14
        show: { pose: walking, face: tender, near-hand: lamp, far-hand: shielding }
        turn: { body: 4, head: 2, braid: 14, near-arm: -39, near-forearm: -49, near-hand: 3, far-arm: -52, far-hand: -76 }
    film:
      start:
        meera:
          at: [330, 836]
          show: { pose: standing, face: puzzled, near-hand: cupped, far-hand: open }
          turn: { braid: 0, near-arm: 10, near-forearm: -30, far-arm: 0, far-hand: 0 }
        camera: { at: [480, 560] }
      line 1:
        - meera: { talk, shake }
          length: 2
        - meera: { turn: { body: 34, near-arm: -40, near-forearm: -20 } }
        - meera: { settle, move: [330, 836], show: { pose: standing } }
          length: 1.5
      line 2:
        - meera: { walk, settle }
          camera: settle
          length: 5
        - meera: { flip: true, show: { face: concerned } }
        - meera: { walk: [580, 806], size: 1.08, flip: false }
        - meera: { flip: true }
        - meera: { walk: [640, 786], size: 1.02, flip: false, nod, show: { face: tender } }

  - backdrop: potters-door
    show: { light: lit }
    camera: { at: [630, 452], zoom: 1.68 }
    cast:
      lamp:
        prop: clay-lamp
        at: [628, 444]
        size: 0.78
        flip: true
      velu:
        puppet: potter
        at: [826, 806]
        size: 0.98
        flip: true
        show: { pose: standing, face: moved, far-hand: cupped }
        turn: { body: 3, head: 3, near-arm: 4, near-forearm: -103, near-hand: -20, far-arm: -18, far-forearm: -84, far-hand: 17 }
      meera:
        puppet: girl
        at: [436, 812]
        size: 1.04
        show: { face: puzzled, far-hand: open }
        turn: { head: -6, near-arm: 56, near-forearm: -91, near-hand: -8, far-arm: -13, far-forearm: -71, far-hand: -2 }
    film:
      start:
        lamp: { at: [648, 538] }
        velu: { turn: { head: 10, far-arm: 4, far-forearm: -62, far-hand: -22 } }
        meera: { show: { face: tender }, turn: { head: 0, far-arm: 6, far-forearm: -30 } }
        camera: { at: [656, 450], zoom: 1.8 }
      line 1:
        - velu: talk
        - velu: { talk, shake, turn: { head: 3 } }
          meera: nod
      line 2:
        - lamp: settle
          velu: settle
          camera: settle
        - meera: { settle, talk, wave: far-hand }
          velu: { turn: { far-arm: 0, far-forearm: -24, far-hand: 0 } }
      line 3:
        - velu: { nod, show: { face: gentle } }
        - velu: { talk, show: { face: talking, far-hand: pointing }, turn: { far-arm: -10, far-forearm: -100 } }
          lamp: pulse
          meera: { turn: { head: 6, far-arm: 6, far-forearm: -30 } }
          length: 2.5

  - backdrop: town-lane
    show: { light: stormy }
    camera: { at: [600, 470], zoom: 1.06 }
    cast:
      ring:
        prop: lamp-ring
        at: [340, 808]
        size: 0.68
        show: { flames: blown, ring: gap }
      meera:
        puppet: girl
        at: [730, 850]
        size: 1.08
        show: { pose: windblown, face: wincing, near-hand: waving, far-hand: open }
        turn: { body: -6, head: -4, braid: 72, near-arm: 34, near-forearm: 71, near-hand: -5, far-arm: -80, far-forearm: -40, far-hand: -13 }
    film:
      start:
        backdrop: { show: { light: lit } }
        ring: { show: { flames: lit } }
        meera:
          at: [940, 830]
          flip: true
          show: { pose: walking, face: smiling }
          turn: { body: 0, braid: 0, near-arm: 6, near-forearm: 0, far-arm: 0, far-forearm: -10 }
      line 1:
        - meera: { walk: [760, 850] }
        - meera: { flip: false, show: { face: puzzled }, turn: { head: -14, braid: 30 } }
          backdrop: settle
        - meera: { settle, wobble, wave: braid }
          camera: tremble
      line 2:
        - ring: settle
          meera: { wobble, wave: braid }
        - meera: { tremble, move: [680, 850], wave: [braid, far-forearm] }

  - backdrop: doorstep
    show: { light: dark }
    camera: { at: [540, 450], zoom: 1.45 }
    cast:
      grandmother:
        puppet: grandmother
        at: [352, 642]
        size: 0.88
        show: { face: worried, far-hand: matches }
        turn: { body: 5, head: 8, near-arm: -27, near-forearm: -31, near-hand: -14, far-arm: -8, far-forearm: -72, far-hand: 13 }
      ring:
        prop: lamp-ring
        at: [460, 762]
        size: 0.88
        show: { flames: smoking, ring: gap }
      meera:
        puppet: girl
        at: [780, 880]
        size: 1.3
        flip: true
        show: { face: tearful }
        turn: { body: 3, head: 7, braid: -12, near-arm: 4, near-forearm: -53, near-hand: 14, far-arm: 39, far-forearm: -43, far-hand: 39 }
    film:
      start:
        meera: { show: { face: concerned }, turn: { head: -12 } }
        grandmother: { turn: { head: -6, far-arm: 10, far-forearm: -50 } }
        camera: { zoom: 1.1 }
      line 1:
        - meera: { show: { far-hand: open }, turn: { far-arm: -20, far-forearm: -70, far-hand: 0 } }
        - meera: { settle, shake, show: { face: concerned } }
          camera: settle
      line 2:
        - grandmother: { settle, wave: far-forearm }
          camera: { at: [480, 420], zoom: 1.65 }
        - grandmother: shake
      line 3:
        - meera: { settle, tremble, turn: { head: 14, near-arm: -20, near-forearm: -120 } }
          camera: { at: [640, 480] }
        - meera: { settle, talk }
          length: 1.6

  - backdrop: town-lane
    show: { light: dark }
    camera: { at: [590, 490], zoom: 1.45 }
    cast:
      meera:
        puppet: girl
        at: [400, 960]
        size: 1.3
        show: { face: amazed, far-hand: pointing }
        turn: { body: 3, head: -9, braid: 8, near-arm: 7, near-forearm: -113, near-hand: -19, far-arm: -83, far-forearm: -8, far-hand: -7 }
      glints:
        prop: glints
        at: [771, 470]
        size: 0.9
        hidden: true
    film:
      start:
        meera: { show: { face: tearful, far-hand: open }, turn: { head: 14, far-arm: 10, far-forearm: -30 } }
        camera: { at: [500, 540], zoom: 1.3 }
      line 1:
        - meera: { show: { face: puzzled }, turn: { head: -9 } }
        - glints: { appear, pulse }
          camera: { at: [620, 480], zoom: 1.55 }
      line 2:
        - backdrop: { wave: speck }
          glints: tremble
          camera: { at: [790, 440], zoom: 2.4 }
        - backdrop: { turn: { speck: 70 } }
          glints: { vanish, size: 0.3 }
        - backdrop: settle
          glints: { appear, settle, pulse }
          length: 1.5
      line 3:
        - meera: { settle, talk, bounce }
          camera: settle
        - meera: { talk, wave: far-hand, show: { face: eager } }

  - backdrop: town-lane
    show: { light: returning }
    camera: { at: [660, 510], zoom: 1.14 }
    cast:
      velu:
        puppet: potter
        at: [1024, 816]
        size: 0.84
        flip: true
        show: { pose: standing, face: laughing, far-hand: lamp }
        turn: { body: 5, head: 3, near-arm: 2, near-forearm: -18, near-hand: 8, far-arm: -18, far-forearm: -46, far-hand: -3 }
      neighbour:
        puppet: boy
        at: [304, 868]
        size: 0.9
        show: { face: delighted, far-hand: lamp }
        turn: { body: 4, far-arm: -21, far-forearm: -63, far-hand: 19 }
      meera:
        puppet: girl
        at: [640, 868]
        size: 0.94
        flip: true
        show: { face: glancing, far-hand: lamp }
        turn: { body: 3, head: -7, near-arm: 56, near-forearm: -91, near-hand: -11, far-arm: -17, far-forearm: -42, far-hand: -1 }
    film:
      start:
        backdrop: { show: { light: dark } }
        meera: { at: [730, 850], flip: false, show: { face: tender, far-hand: unlit-lamp } }
        neighbour: { at: [160, 868], show: { face: smiling, far-hand: unlit-lamp } }
        velu: { show: { face: gentle } }
        camera: { at: [820, 560], zoom: 1.5 }
      line 1:
        - meera: { turn: { far-arm: -44, far-hand: 24 } }
          velu: nod
        - meera: { bounce, show: { face: eager, far-hand: lamp } }
      line 2:
        - meera: { walk, settle, show: { face: eager } }
          neighbour: { walk: [340, 868] }
          camera: settle
        - neighbour: { bounce, show: { face: delighted, far-hand: lamp } }
          backdrop: settle
      line 3:
        - meera: settle
        - velu: { settle, nod }
          camera: { at: [820, 540], zoom: 1.45 }

  - backdrop: doorstep
    show: { light: lit, fireworks: bursting }
    cast:
      cat:
        prop: sleeping-cat
        at: [112, 588]
        size: 0.8
      grandmother:
        puppet: grandmother
        at: [352, 642]
        size: 0.88
        show: { face: laughing, far-hand: sweets }
        turn: { body: 3, head: -2, near-arm: -27, near-forearm: -31, near-hand: -12, far-arm: -10, far-forearm: -58, far-hand: 3 }
      meera:
        puppet: girl
        at: [774, 640]
        size: 0.86
        show: { face: laughing, near-hand: waving, far-hand: open }
        turn: { body: -3, head: -6, braid: 30, near-arm: 13, near-forearm: 79, near-hand: -21, far-arm: -47, far-forearm: -54, far-hand: 12 }
      ring:
        prop: lamp-ring
        at: [560, 766]
        size: 0.9
        show: { flames: lit, ring: doorway }
      velu:
        puppet: potter
        at: [1044, 800]
        size: 0.9
        flip: true
        show: { pose: standing, face: talking, near-hand: sweet, far-hand: pointing }
        turn: { head: 4, near-arm: -19, near-forearm: -69, near-hand: -1, far-arm: -8, far-forearm: -12, far-hand: -6 }
    film:
      start:
        velu: { at: [1320, 800], show: { face: gentle }, turn: { far-arm: 6 } }
        grandmother: { show: { face: gentle }, turn: { far-arm: 14, far-forearm: -80 } }
        meera: { show: { face: smiling }, turn: { body: 0, head: 0, braid: 0, near-arm: 6, near-forearm: 0, far-arm: 0, far-forearm: -20 } }
      line 1:
        - ring: pulse
        - velu: { walk: [1044, 800] }
          meera: bounce
        - grandmother: { settle, nod }
      line 2:
        - velu: { talk, show: { face: talking } }
          camera: { at: [780, 520], zoom: 1.3 }
        - velu: { settle, talk, turn: { head: 10, far-arm: -30 } }
          meera: { turn: { head: 12 } }
      line 3:
        - meera: { talk, nod, turn: { head: 0 } }
        - meera: { settle, talk, bounce, wave: near-forearm }
          velu: { settle, nod, show: { face: laughing } }
          camera: settle
