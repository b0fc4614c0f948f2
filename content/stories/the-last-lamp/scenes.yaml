cover:
  backdrop: town-lane
  show: { light: returning }
  camera: { at: [680, 430], zoom: 1.3 }
  cast:
    meera:
      puppet: girl
      at: [560, 1010]
      size: 1.8
      show: { face: tender, near-hand: lamp, far-hand: shielding }
      turn: { head: 5, braid: 4, near-arm: -51, near-forearm: -29, near-hand: -2, far-arm: -55, far-forearm: -1, far-hand: -61 }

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
        at: [640, 762]
        show: { flames: unlit }
      meera:
        puppet: girl
        at: [990, 712]
        size: 0.95
        flip: true
        show: { face: eager, far-hand: pointing }
        turn: { body: 7, head: 6, near-arm: 56, near-forearm: -91, near-hand: -15, far-arm: -39, far-forearm: -30, far-hand: 26 }

  - backdrop: doorstep
    show: { light: dusk }
    camera: { at: [520, 500], zoom: 1.26 }
    cast:
      grandmother:
        puppet: grandmother
        at: [352, 642]
        size: 0.88
        show: { face: talking, near-hand: lamp, far-hand: turned-lamp }
        turn: { body: 5, head: 5, near-arm: -45, near-forearm: -29, near-hand: -4, far-arm: 3, far-forearm: -66, far-hand: -4 }
      meera:
        puppet: girl
        at: [850, 668]
        size: 0.92
        flip: true
        show: { pose: kneeling, face: thinking, far-hand: pointing }
        turn: { body: 20, head: 2, braid: -14, near-arm: -9, near-forearm: -48, near-hand: -14, far-arm: -22, far-forearm: -32, far-hand: 15 }
      ring:
        prop: lamp-ring
        at: [600, 764]
        size: 0.92
        show: { flames: half-lit }

  - backdrop: town-lane
    show: { light: lit }
    cast:
      ring:
        prop: lamp-ring
        at: [290, 812]
        size: 0.66
        show: { flames: lit }
      meera:
        puppet: girl
        at: [960, 850]
        size: 0.88
        flip: true
        show: { face: concerned, far-hand: open }
        turn: { head: -3, near-arm: 56, near-forearm: -91, near-hand: -8, far-arm: -14, far-forearm: -59, far-hand: -3 }

  - backdrop: potters-door
    show: { light: dark }
    cast:
      velu:
        puppet: potter
        at: [806, 790]
        flip: true
        show: { pose: seated, face: talking, far-hand: open }
        turn: { body: 2, head: -3, near-arm: -29, near-forearm: -30, near-hand: -11, far-arm: -27, far-forearm: -47, far-hand: -12 }
      wheel:
        prop: potters-wheel
        at: [560, 836]
        size: 0.88
        flip: true
      meera:
        puppet: girl
        at: [240, 830]
        size: 1.02
        show: { face: concerned }
        turn: { head: 5, near-arm: 4, near-forearm: -113, near-hand: -17, far-arm: 28, far-forearm: -31, far-hand: 21 }

  - backdrop: doorstep
    show: { light: lit }
    camera: { at: [630, 520], zoom: 1.24 }
    cast:
      grandmother:
        puppet: grandmother
        at: [352, 642]
        size: 0.88
        show: { face: gentle }
        turn: { head: 8, near-arm: -27, near-forearm: -31, near-hand: -9, far-arm: 43, far-forearm: -71, far-hand: 6 }
      meera:
        puppet: girl
        at: [760, 664]
        flip: true
        show: { pose: kneeling, face: thinking, near-hand: cupped }
        turn: { body: 7, head: 7, braid: -8, near-arm: -22, near-forearm: -117, near-hand: 20, far-arm: 32, far-forearm: -69, far-hand: -7 }
      ring:
        prop: lamp-ring
        at: [640, 762]
        show: { flames: lit }
      thought:
        prop: gap-tooth-thought
        at: [846, 424]
        size: 0.88

  - backdrop: town-lane
    show: { light: lit }
    camera: { at: [600, 510], zoom: 1.35 }
    cast:
      meera:
        puppet: girl
        at: [490, 806]
        size: 1.12
        show: { pose: walking, face: tender, near-hand: lamp, far-hand: shielding }
        turn: { body: 4, head: 4, braid: 14, near-arm: -51, near-forearm: -29, near-hand: -6, far-arm: -55, far-forearm: -4, far-hand: -63 }

  - backdrop: potters-door
    show: { light: lit }
    camera: { at: [620, 470], zoom: 1.55 }
    cast:
      lamp:
        prop: clay-lamp
        at: [620, 448]
        size: 0.9
        flip: true
      velu:
        puppet: potter
        at: [826, 806]
        size: 0.98
        flip: true
        show: { pose: standing, face: moved, far-hand: cupped }
        turn: { body: 3, head: 3, near-arm: 4, near-forearm: -103, near-hand: -20, far-arm: -26, far-forearm: -64, far-hand: 11 }
      meera:
        puppet: girl
        at: [430, 820]
        size: 1.04
        show: { face: amazed, far-hand: open }
        turn: { head: -6, near-arm: 7, near-forearm: -113, near-hand: -20, far-arm: -18, far-forearm: -61, far-hand: -7 }

  - backdrop: town-lane
    show: { light: stormy }
    cast:
      ring:
        prop: lamp-ring
        at: [290, 812]
        size: 0.66
        show: { flames: blown, ring: gap }
      meera:
        puppet: girl
        at: [650, 830]
        size: 0.98
        show: { pose: windblown, face: wincing, near-hand: waving, far-hand: open }
        turn: { body: -6, head: -4, braid: 72, near-arm: 34, near-forearm: 71, near-hand: -5, far-arm: -85, far-forearm: -48, far-hand: -7 }

  - backdrop: doorstep
    show: { light: dark }
    camera: { at: [520, 460], zoom: 1.42 }
    cast:
      grandmother:
        puppet: grandmother
        at: [352, 642]
        size: 0.88
        show: { face: worried, far-hand: matches }
        turn: { body: 5, head: 8, near-arm: -27, near-forearm: -31, near-hand: -14, far-arm: -8, far-forearm: -72, far-hand: 13 }
      meera:
        puppet: girl
        at: [740, 664]
        flip: true
        show: { pose: kneeling, face: tearful }
        turn: { body: 3, head: 6, braid: -10, near-arm: -2, near-forearm: -120, near-hand: -19, far-arm: 33, far-forearm: -67, far-hand: -1 }
      ring:
        prop: lamp-ring
        at: [640, 762]
        show: { flames: smoking, ring: gap }

  - backdrop: town-lane
    show: { light: dark }
    camera: { at: [590, 490], zoom: 1.45 }
    cast:
      meera:
        puppet: girl
        at: [400, 960]
        size: 1.3
        show: { face: amazed, far-hand: pointing }
        turn: { body: 3, head: -9, braid: 8, near-arm: 5, near-forearm: -116, near-hand: -20, far-arm: -83, far-forearm: -8, far-hand: -7 }

  - backdrop: town-lane
    show: { light: returning }
    camera: { at: [640, 500], zoom: 1.14 }
    cast:
      velu:
        puppet: potter
        at: [1000, 800]
        size: 0.84
        flip: true
        show: { pose: standing, face: laughing, near-hand: lamp, far-hand: lamp }
        turn: { head: 3, near-arm: -17, near-forearm: -57, near-hand: -8, far-arm: -17, far-forearm: -74, far-hand: 29 }
      neighbour:
        puppet: boy
        at: [300, 836]
        size: 0.9
        show: { face: delighted, far-hand: lamp }
        turn: { body: 4, far-arm: -26, far-forearm: -67, far-hand: 27 }
      meera:
        puppet: girl
        at: [640, 836]
        size: 0.94
        flip: true
        show: { face: eager, far-hand: lamp }
        turn: { body: 4, head: 2, near-arm: 56, near-forearm: -91, near-hand: -12, far-arm: -28, far-forearm: -45, far-hand: 13 }

  - backdrop: doorstep
    show: { light: lit, fireworks: bursting }
    cast:
      grandmother:
        puppet: grandmother
        at: [352, 642]
        size: 0.88
        show: { face: laughing, far-hand: sweets }
        turn: { body: 3, head: -2, near-arm: -27, near-forearm: -31, near-hand: -12, far-arm: -10, far-forearm: -58, far-hand: 3 }
      meera:
        puppet: girl
        at: [690, 650]
        size: 0.86
        show: { face: laughing, near-hand: waving, far-hand: open }
        turn: { body: -3, head: -6, braid: 20, near-arm: 21, near-forearm: 92, near-hand: -23, far-arm: -39, far-forearm: -45, far-hand: 10 }
      ring:
        prop: lamp-ring
        at: [640, 762]
        show: { flames: lit, ring: doorway }
      velu:
        puppet: potter
        at: [1020, 716]
        size: 0.86
        flip: true
        show: { pose: standing, face: talking, near-hand: sweet, far-hand: open }
        turn: { head: 4, near-arm: -19, near-forearm: -69, near-hand: -1, far-arm: -10, far-forearm: -46, far-hand: 16 }
