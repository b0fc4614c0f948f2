cover:
  backdrop: leopards-ledge
  show: { time: sunset }
  camera: { at: [690, 450], zoom: 1.22 }
  cast:
    leopard:
      puppet: snow-leopard-mother
      at: [860, 410]
      size: 1.12
      flip: true
      show: { cub: peeping }
    dolma:
      puppet: dolma
      at: [400, 1010]
      size: 1.6
      show: { face: gazing }
      turn: { head: -6, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -50, far-forearm: -12 }
    momo:
      puppet: momo-the-yak
      at: [850, 920]
      size: 1.45
      flip: true

pages:
  - backdrop: dolmas-farm
    camera: { at: [640, 480], zoom: 1.07 }
    cast:
      gate:
        prop: dolmas-gate
        at: [460, 770]
        size: 1.05
      trail:
        prop: momos-hoof-trail
        at: [630, 790]
        size: 1.05
        tilt: -6
      dolma:
        puppet: dolma
        at: [900, 870]
        size: 1.2
        show: { face: shouting, near-hand: open, far-hand: open }
        turn: { head: -8, near-arm: -34, near-forearm: -122, near-hand: 6, far-arm: -52, far-forearm: -34 }
      echo:
        prop: dolmas-echo
        at: [1030, 490]
    film:
      start:
        dolma: { at: [220, 860], show: { face: smiling }, turn: { head: 0, near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        echo: { hidden: true, size: 0.4 }
        camera: { at: [600, 340], zoom: 1.2 }
      line 1:
        - dolma: { walk: [360, 860] }
          camera: { at: [520, 560], zoom: 1.3 }
          length: 1.5
        - gate: { wave: leaf }
          dolma: { show: { face: afraid }, turn: { near-arm: 6, near-forearm: -116, near-hand: -10 } }
      line 2:
        - dolma: { run, settle }
          camera: settle
        - dolma: talk
          echo: { appear, settle }
        - echo: { move: [1130, 420], flip: true, pulse, vanish }
          dolma: { show: { face: worried }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
      line 3:
        - dolma: { flip: true, show: { face: thinking }, turn: { head: 8, near-arm: -34, near-forearm: -122, near-hand: 6 } }
          camera: { at: [750, 560], zoom: 1.6 }
        - gate: { wave: rope }
          dolma: { tremble, show: { face: afraid } }

  - backdrop: dolmas-farm
    camera: { at: [760, 490], zoom: 1.4 }
    cast:
      gate:
        prop: dolmas-gate
        at: [460, 770]
        size: 1.05
      trail:
        prop: momos-hoof-trail
        at: [680, 790]
        size: 0.9
        tilt: -6
      grandfather:
        puppet: dolmas-grandfather
        at: [580, 850]
        size: 1.06
        show: { face: smiling, near-hand: open, far-hand: stick }
        turn: { head: 4, far-hand: 10, near-arm: -20, near-forearm: -62, near-hand: -8, far-arm: -36, far-forearm: -64 }
      dolma:
        puppet: dolma
        at: [960, 870]
        size: 1.15
        flip: true
        show: { face: worried }
        turn: { head: -6, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -8, far-forearm: -10 }
    film:
      start:
        grandfather: { at: [480, 850], show: { face: content, far-hand: resting }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        camera: { at: [560, 420], zoom: 1.7 }
      line 1:
        - grandfather: { walk: [580, 850] }
        - grandfather: { shake, show: { face: gentle }, turn: { near-arm: -34, near-forearm: -122, near-hand: 6 } }
          camera: { at: [600, 380], zoom: 2.1 }
      line 2:
        - grandfather: { talk, show: { face: smiling }, turn: { near-arm: -72, near-forearm: -10, near-hand: 0 } }
          camera: settle
        - grandfather: settle
        - grandfather: talk
          dolma: { nod, show: { face: thinking }, turn: { head: 14 } }

  - backdrop: ladakh-frozen-stream
    camera: { at: [600, 500], zoom: 1.12 }
    cast:
      trail:
        prop: momos-hoof-trail
        at: [620, 830]
        size: 1.1
      bush:
        prop: momos-nibbled-bush
        at: [960, 760]
      grandfather:
        puppet: dolmas-grandfather
        at: [230, 820]
        size: 0.98
        show: { face: laughing, far-hand: stick }
        turn: { far-hand: 10, near-arm: 42, near-forearm: -88, far-arm: -36, far-forearm: -64 }
      dolma:
        puppet: dolma
        at: [520, 964]
        size: 1.18
        show: { pose: kneeling, face: tender, far-hand: pointing }
        turn: { body: 16, head: 4, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -14, far-forearm: -82 }
    film:
      start:
        grandfather: { show: { face: smiling } }
        dolma: { turn: { body: 0, far-arm: -16, far-forearm: -30, far-hand: -10 } }
        camera: { at: [640, 620], zoom: 1.6 }
      line 1:
        - dolma: { settle, talk }
        - dolma: { talk, wave: far-hand }
          trail: pulse
        - dolma: { talk, show: { face: eager }, turn: { body: 4, head: -4, far-arm: -80, far-forearm: -10, far-hand: 0 } }
          bush: wobble
          camera: { at: [740, 600], zoom: 1.5 }
      line 2:
        - grandfather: { settle, talk }
          camera: settle
        - dolma: { move: [520, 846], show: { pose: standing, face: smiling }, turn: { body: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
          length: 0.2
        - dolma: { walk: [900, 800], size: 1 }
          grandfather: { walk: [620, 790], size: 0.88, show: { face: smiling } }
          camera: { at: [740, 500], zoom: 1.25 }
          length: 2

  - backdrop: ladakh-frozen-stream
    camera: { at: [670, 540], zoom: 1.3 }
    cast:
      paw:
        prop: leopard-paw-print
        at: [900, 750]
        size: 1.3
      hoof:
        prop: momos-hoofprint
        at: [1040, 720]
        size: 1.1
      grandfather:
        puppet: dolmas-grandfather
        at: [390, 860]
        size: 1.04
        show: { face: gentle }
        turn: { head: 6, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -29, far-forearm: -31 }
      dolma:
        puppet: dolma
        at: [640, 850]
        size: 1.15
        show: { face: tearful, near-hand: fist, far-hand: pointing }
        turn: { body: -4, head: 8, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -50, far-forearm: -12 }
    film:
      start:
        dolma: { at: [540, 850], show: { face: thinking }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        grandfather: { at: [290, 860], show: { face: smiling }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
      line 1:
        - dolma: { walk: [640, 850] }
          grandfather: { walk: [390, 860] }
        - paw: pulse
          dolma: { show: { face: noticing }, turn: { body: 14 } }
          camera: { at: [780, 590], zoom: 1.55 }
          length: 2
      line 2:
        - dolma: { talk, tremble, show: { face: afraid }, turn: { body: -8, near-arm: 24, near-forearm: 80, near-hand: 10, far-arm: -26, far-forearm: -84, far-hand: 10 } }
          camera: { at: [660, 520], zoom: 1.7 }
        - dolma: { settle, talk }
      line 3:
        - grandfather: { settle, talk }
          camera: settle
        - grandfather: { talk, show: { face: smiling, near-hand: open }, turn: { near-arm: -20, near-forearm: -62, near-hand: -8 } }
          dolma: { show: { face: sad } }

  - backdrop: ladakh-snow-close
    cast:
      far-paw:
        prop: leopard-paw-print
        at: [1060, 560]
        size: 0.95
        tilt: -14
      paw:
        prop: leopard-paw-print
        at: [800, 710]
        size: 2.4
        tilt: -8
      hoof:
        prop: momos-hoofprint
        at: [762, 716]
        size: 3.1
        tilt: -8
      dolma:
        puppet: dolma
        at: [290, 1035]
        size: 1.75
        show: { pose: kneeling, face: noticing, far-hand: pointing }
        turn: { body: 14, head: 4, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -61, far-forearm: -37 }
    film:
      start:
        dolma: { show: { face: tearful }, turn: { body: 0, far-arm: -16, far-forearm: -30, far-hand: -10 } }
      line 1:
        - dolma: { wave: near-hand, show: { face: asleep }, turn: { near-arm: -76, near-forearm: -92, near-hand: 0 } }
        - dolma: settle
        - hoof: pulse
          camera: { at: [760, 660], zoom: 1.7 }
          length: 1.5
      line 2:
        - dolma: { talk, show: { face: thinking }, turn: { near-arm: -34, near-forearm: -122, near-hand: 6 } }
          paw: pulse
          camera: settle
        - dolma: { talk, shake, show: { face: amazed } }
          far-paw: pulse
        - dolma: { talk, show: { face: delighted }, turn: { body: 2, head: -6, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -84, far-forearm: -46, far-hand: 40 } }
          hoof: pulse

  - backdrop: ladakh-forked-path
    cast:
      grandfather:
        puppet: dolmas-grandfather
        at: [450, 850]
        size: 0.84
        show: { face: worried, far-hand: stick }
        turn: { body: 6, head: 4, far-hand: 10, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -36, far-forearm: -64 }
      dolma:
        puppet: dolma
        at: [730, 840]
        size: 0.95
        show: { face: puzzled, near-hand: open, far-hand: open }
        turn: { head: 6, braid: 50, near-arm: 24, near-forearm: 80, near-hand: 10, far-arm: -26, far-forearm: -84, far-hand: 10 }
      gust:
        prop: ladakh-gust
        at: [980, 470]
        flip: true
      low-gust:
        prop: ladakh-gust
        at: [220, 660]
        size: 0.8
        flip: true
    film:
      start:
        grandfather: { at: [340, 1010], size: 1, show: { face: smiling } }
        dolma: { at: [600, 1000], size: 1.1, show: { face: determined }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        gust: { at: [1450, 470] }
        low-gust: { at: [1450, 700] }
      line 1:
        - dolma: { walk: [680, 900], size: 1 }
          grandfather: { walk: [400, 920], size: 0.9 }
        - dolma: { walk: [730, 840], size: 0.95, show: { face: gazing } }
          grandfather: { walk, settle }
      line 2:
        - gust: settle
          low-gust: settle
          dolma: { wave: braid, tremble, show: { face: afraid } }
        - dolma: { settle, shake }
          gust: { move: [300, 440], vanish }
          camera: { at: [620, 570], zoom: 1.35 }

  - backdrop: ladakh-forked-path
    camera: { at: [570, 510], zoom: 1.18 }
    cast:
      bush:
        prop: woolly-thorn-bush
        at: [240, 720]
        size: 1.1
      grandfather:
        puppet: dolmas-grandfather
        at: [940, 850]
        size: 1.02
        flip: true
        show: { face: content, far-hand: stick }
        turn: { far-hand: 10, near-arm: 42, near-forearm: -88, far-arm: -36, far-forearm: -64 }
      dolma:
        puppet: dolma
        at: [650, 860]
        size: 1.15
        flip: true
        show: { face: delighted, near-hand: fist, far-hand: pointing }
        turn: { body: 4, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -80, far-forearm: -10 }
    film:
      start:
        dolma: { flip: false, show: { face: sad }, turn: { head: 12, body: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        grandfather: { show: { face: smiling } }
        camera: { at: [790, 480], zoom: 1.7 }
      line 1:
        - dolma: { talk, show: { face: tearful } }
        - dolma: { talk, shake, show: { face: sad } }
      line 2:
        - grandfather: { talk, nod, show: { face: gentle }, turn: { head: 8 } }
        - grandfather: { talk, show: { face: smiling, near-hand: open }, turn: { near-arm: -20, near-forearm: -62, near-hand: -8 } }
          dolma: { show: { face: amazed }, turn: { head: -8 } }
      line 3:
        - dolma: { flip: true, show: { face: thinking }, turn: { head: 0, near-arm: -34, near-forearm: -122, near-hand: 6 } }
          camera: settle
        - bush: { wave: wool }
          camera: { at: [320, 580], zoom: 2.1 }
        - dolma: { settle, bounce }
          grandfather: settle
          camera: settle

  - backdrop: leopards-ledge
    camera: { at: [560, 580], zoom: 1.36 }
    cast:
      rock:
        prop: leopard-like-rock
        at: [870, 404]
        size: 0.95
      rope:
        prop: momos-lead-rope
        at: [440, 620]
      momo:
        puppet: momo-the-yak
        at: [740, 830]
        size: 1.2
        flip: true
      drift:
        prop: momos-snowdrift
        at: [760, 846]
        size: 1.02
      burst:
        prop: momos-snow-burst
        at: [880, 760]
        size: 0.7
      grandfather:
        puppet: dolmas-grandfather
        at: [360, 850]
        size: 0.95
        show: { pose: striding, face: determined, near-hand: fist, far-hand: fist }
        turn: { body: -4, near-arm: -17, near-forearm: -54, far-arm: -4, far-forearm: -53 }
      dolma:
        puppet: dolma
        at: [910, 978]
        size: 0.98
        flip: true
        show: { pose: kneeling, face: proud, near-hand: open, far-hand: open }
        turn: { body: 14, near-arm: -50, near-forearm: -18, far-arm: -50, far-forearm: -12 }
    film:
      start:
        grandfather: { at: [-200, 850], show: { pose: standing, face: smiling }, turn: { body: 0, near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        dolma: { at: [-100, 880], flip: false, show: { pose: standing, face: amazed }, turn: { body: 0, near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        burst: { hidden: true }
        rope: { hidden: true }
      line 1:
        - momo: { wave: bell }
          dolma: { walk: [280, 880] }
        - momo: talk
          camera: { at: [680, 640], zoom: 1.9 }
          length: 1.5
        - dolma: { run: [910, 880], show: { face: delighted } }
          grandfather: { walk: [360, 850] }
          camera: settle
      line 2:
        - dolma: settle
          grandfather: settle
          length: 0.3
        - dolma: { wave: [near-arm, far-arm] }
          burst: { appear, pulse }
          rope: appear
          grandfather: tremble
          momo: tremble
          length: 1.5
        - rope: vanish
          length: 0.1
        - momo: { jump: [600, 850], show: { face: surprised } }
          drift: { show: { snow: dug } }
          burst: { move: [720, 720], size: 1.6, vanish }
          length: 0.7
        - grandfather: { fall: [270, 1011], show: { pose: sprawled, face: amazed }, turn: { body: -12, near-arm: 52, near-forearm: 34, near-hand: 0, far-arm: -52, far-forearm: -34, far-hand: 0 } }
          dolma: { fall: [930, 990], show: { pose: sprawled, face: amazed }, turn: { body: -12, near-arm: 52, near-forearm: 34, near-hand: 0, far-arm: -104, far-forearm: -18, far-hand: 0 } }
          camera: tremble
          length: 0.3
        - momo: { tilt: -10, wobble, show: { face: happy } }
          grandfather: { nod, show: { face: laughing } }
          dolma: { nod, show: { face: laughing } }

  - backdrop: leopards-ledge
    cast:
      leopard:
        puppet: snow-leopard-mother
        at: [870, 404]
        size: 0.92
        flip: true
        turn: { head: 8 }
      rock:
        prop: leopard-like-rock
        at: [870, 404]
        size: 0.95
        hidden: true
      momo:
        puppet: momo-the-yak
        at: [160, 850]
        size: 0.85
        show: { face: surprised, mouth: empty }
      grandfather:
        puppet: dolmas-grandfather
        at: [350, 830]
        size: 0.95
        show: { face: alarmed, near-hand: open, far-hand: stick }
        turn: { head: -6, far-hand: 10, near-arm: 52, near-forearm: 34, far-arm: -36, far-forearm: -64 }
      dolma:
        puppet: dolma
        at: [580, 866]
        size: 1.02
        show: { face: alarmed, near-hand: open, far-hand: fist }
        turn: { head: -12, near-arm: 52, near-forearm: 34, far-arm: -8, far-forearm: -10 }
    film:
      start:
        rock: { hidden: false }
        leopard: { hidden: true, show: { eyes: shut }, turn: { head: 24 } }
        dolma: { at: [640, 866], show: { face: laughing }, turn: { head: 0, near-arm: 6, near-forearm: -10, near-hand: 0 } }
        grandfather: { show: { face: content }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0 } }
        momo: { at: [300, 860], show: { face: happy } }
        camera: { at: [700, 440], zoom: 1.2 }
      line 1:
        - rock: tremble
          camera: { at: [860, 270], zoom: 2 }
        - leopard: appear
          length: 0.3
        - rock: vanish
          leopard: { turn: { head: 16 } }
        - leopard: { show: { eyes: open }, turn: { head: 8 } }
          camera: { at: [800, 240], zoom: 2.5 }
      line 2:
        - grandfather: { settle, talk }
          dolma: { show: { face: afraid } }
          camera: settle
        - dolma: { walk, settle }
          momo: { walk, settle }
        - dolma: { tremble, show: { near-hand: fist }, turn: { near-arm: 6, near-forearm: -116, near-hand: -10 } }
          camera: { at: [560, 500], zoom: 1.2 }

  - backdrop: leopards-ledge
    camera: { at: [740, 400], zoom: 1.36 }
    cast:
      leopard:
        puppet: snow-leopard-mother
        at: [890, 404]
        size: 1.02
        flip: true
        show: { cub: peeping }
        turn: { head: 6 }
      dolma:
        puppet: dolma
        at: [470, 930]
        size: 1.4
        show: { face: gazing }
        turn: { head: -10, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -8, far-forearm: -10 }
    film:
      start:
        leopard: { show: { cub: hidden }, turn: { head: 0 } }
        dolma: { show: { face: alarmed } }
      line 1:
        - dolma: tremble
          camera: { at: [520, 480], zoom: 1.8 }
        - leopard: { turn: { head: 8 } }
          dolma: { show: { face: puzzled } }
          camera: { at: [780, 270], zoom: 2.1 }
        - leopard: nod
          camera: { at: [920, 320], zoom: 2 }
      line 2:
        - leopard: { wave: cub, show: { cub: peeping } }
        - dolma: { settle, talk }
          leopard: settle
          camera: settle
          length: 1.5

  - backdrop: leopards-ledge
    show: { time: sunset }
    cast:
      leopard:
        puppet: snow-leopard-mother
        at: [990, 398]
        size: 0.66
        show: { pose: walking }
      cub:
        puppet: snow-leopard-cub
        at: [690, 400]
        size: 0.46
      momo:
        puppet: momo-the-yak
        at: [790, 860]
        size: 0.85
        flip: true
      grandfather:
        puppet: dolmas-grandfather
        at: [330, 850]
        size: 0.98
        flip: true
        show: { face: content, far-hand: stick }
        turn: { far-hand: 10, near-arm: 78, near-forearm: -82, far-arm: -36, far-forearm: -64 }
      dolma:
        puppet: dolma
        at: [530, 866]
        size: 1.02
        flip: true
        show: { pose: striding, face: eager, near-hand: open }
        turn: { head: -8, near-arm: 24, near-forearm: 80, near-hand: 10, far-arm: -5, far-forearm: -118 }
      told:
        prop: leopard-told-thought
        at: [560, 420]
        size: 0.9
        hidden: true
    film:
      start:
        leopard: { at: [860, 398] }
        cub: { at: [640, 400] }
        dolma: { at: [600, 866], flip: false, show: { pose: standing, face: gazing }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        grandfather: { at: [380, 850], flip: false, show: { face: gazing }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0 } }
        camera: { at: [850, 300], zoom: 1.9 }
      line 1:
        - leopard: { show: { eyes: shut } }
          length: 0.7
        - leopard: { show: { eyes: open } }
          length: 0.5
        - leopard: { walk: [1200, 398], vanish }
          cub: { walk: [1000, 398], vanish }
          length: 2.5
      line 2:
        - grandfather: { talk, show: { face: gentle }, turn: { near-arm: 6, near-forearm: -116, near-hand: -10 } }
          camera: { at: [480, 480], zoom: 1.6 }
        - grandfather: { talk, shake, show: { face: sad }, turn: { head: 8 } }
          dolma: { flip: true, show: { face: gentle } }
      line 3:
        - dolma: { walk, settle }
          grandfather: { walk, settle }
          camera: settle
        - dolma: { talk, wave: near-forearm }
          told: { appear, pulse }
        - dolma: { walk: [400, 886], talk }
          grandfather: { walk: [200, 870], show: { face: laughing } }
          momo: { walk: [650, 880] }
          told: { move: [430, 440] }
          length: 1.5

  - backdrop: dolmas-farm
    show: { time: dusk }
    camera: { at: [600, 550], zoom: 1.3 }
    cast:
      trails:
        prop: three-trails-home
        at: [690, 846]
        size: 0.8
        tilt: 16
        flip: true
      momo:
        puppet: momo-the-yak
        at: [552, 694]
        size: 1.1
        show: { mouth: empty }
        turn: { head: 4 }
      gate:
        prop: dolmas-gate
        at: [460, 800]
        size: 1.12
        show: { gate: shut, knots: three }
      grandfather:
        puppet: dolmas-grandfather
        at: [290, 850]
        size: 0.98
        show: { face: content, far-hand: pointing }
        turn: { head: 6, near-arm: 42, near-forearm: -88, far-arm: -21, far-forearm: -9 }
      dolma:
        puppet: dolma
        at: [900, 866]
        size: 1.1
        flip: true
        show: { face: laughing, far-hand: open }
        turn: { head: -6, near-arm: 42, near-forearm: -88, far-arm: -26, far-forearm: -58, far-hand: -6 }
    film:
      start:
        gate: { show: { knots: none } }
        dolma: { at: [820, 866], show: { face: determined }, turn: { near-arm: -43, near-forearm: -75, near-hand: 0, far-arm: -6, far-forearm: -126, far-hand: 0 } }
        momo: { at: [500, 694], turn: { head: -6 } }
        grandfather: { show: { face: smiling }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        camera: { at: [690, 620], zoom: 1.9 }
      line 1:
        - gate: { show: { knots: one } }
          dolma: { wave: [near-forearm, far-forearm] }
        - gate: { show: { knots: two } }
          dolma: { turn: { body: 8, near-arm: -27, near-forearm: -58, near-hand: 0, far-arm: 18, far-forearm: -107, far-hand: 0 } }
        - gate: { show: { knots: three } }
          dolma: { turn: { body: 22, near-arm: -45, near-forearm: -10, near-hand: 0, far-arm: 4, far-forearm: -72, far-hand: 0 } }
        - momo: { settle, talk }
          dolma: { walk: [900, 866], show: { face: wry }, turn: { body: 0, near-arm: 42, near-forearm: -88, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
          length: 2
      line 2:
        - grandfather: { turn: { far-arm: -21, far-forearm: -9, far-hand: 0 } }
          camera: { at: [520, 570], zoom: 1.35 }
        - grandfather: talk
          trails: pulse
          dolma: { show: { face: thinking } }
      line 3:
        - dolma: { talk, show: { face: eager, far-hand: open }, turn: { far-arm: -26, far-forearm: -58, far-hand: -6 } }
          camera: settle
        - grandfather: { settle, talk }
          camera: settle
        - dolma: { settle, bounce }
          momo: { talk, show: { face: happy } }
