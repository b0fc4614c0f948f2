cover:
  backdrop: starry-sky
  cast:
    moon: { puppet: moon, at: [860, 270], size: 1.7, flip: true, tilt: 10, show: { face: smiling } }
    cloud: { prop: night-cloud, at: [915, 500], size: 1.05, tilt: -6 }
    appu:
      puppet: baby-elephant
      at: [350, 840]
      size: 1.45
      show: { pose: sitting, blanket: wrapped, face: happy, trunk: marching }
      turn: { head: -10 }

pages:
  # 1. Bedtime, but the moon is still awake.
  - backdrop: banyan-night
    cast:
      moon: { puppet: moon, at: [960, 290], flip: true, tilt: 8, show: { face: smiling } }
      mama:
        puppet: mother-elephant
        at: [310, 780]
        size: 0.92
        show: { face: gentle, trunk: beckoning }
        turn: { head: 6, trunk: -10 }
      appu:
        puppet: baby-elephant
        at: [730, 836]
        size: 0.82
        show: { face: happy, trunk: pointing }
        turn: { head: -14, trunk: -6, far-front-leg: -35 }
    film:
      start:
        mama: { show: { trunk: resting }, turn: { head: 0, trunk: 0 } }
        appu: { at: [900, 846], flip: true, show: { trunk: curled }, turn: { head: 0, trunk: 0, far-front-leg: 0 } }
        camera: { at: [580, 540], zoom: 1.15 }
      line 1:
        - mama: { settle, talk, wave: trunk }
          length: 2
        - appu: { hop: [760, 836] }
          mama: nod
      line 2:
        - appu: settle
          camera: settle
        - appu: { talk, wave: trunk }
        - moon: { wobble, show: { face: laughing } }
          appu: talk

  # 2. Appu marches to the river.
  - backdrop: river-night
    cast:
      moon: { puppet: moon, at: [920, 230], flip: true, tilt: 10, show: { face: curious } }
      lily-pad: { prop: lily-pad, at: [900, 780], size: 0.85 }
      frog: { puppet: frog, at: [890, 778], size: 0.8, flip: true }
      dust: { prop: dust-puff, at: [205, 768] }
      appu:
        puppet: baby-elephant
        at: [400, 770]
        size: 1.08
        show: { face: determined, trunk: marching }
        turn: { head: -6, near-front-leg: -58, far-front-leg: 8, near-back-leg: 22, far-back-leg: -12, tail: 60 }
    film:
      start:
        appu:
          at: [190, 764]
          show: { face: happy, trunk: curled }
          turn: { head: 0, near-front-leg: 0, far-front-leg: 0, near-back-leg: 0, far-back-leg: 0, tail: 0 }
        dust: { hidden: true }
        moon: { show: { face: smiling } }
        camera: { at: [380, 560], zoom: 1.5 }
      line 1:
        - appu: { bounce, talk, wave: [near-ear, tail] }
        - appu: { talk, show: { face: determined, trunk: pointing }, turn: { head: -14 } }
          camera: settle
          length: 1.5
        - moon: { settle, pulse }
          appu: talk
      line 2:
        - appu: { hop: [300, 768], show: { trunk: marching }, turn: { head: -6, tail: 60 } }
          dust: { appear, pulse }
          camera: tremble
          length: 3
        - appu: { walk: [440, 770], wave: trunk }
          dust: vanish
          frog: bounce
          lily-pad: wobble
          length: 3

  # 3. A bath for the moon, and for the frog.
  - backdrop: river-night
    camera: { at: [690, 480], zoom: 1.18 }
    cast:
      moon: { puppet: moon, at: [1000, 258], size: 0.86, flip: true, tilt: -10, show: { face: laughing, foam: bubbly } }
      lily-pad: { prop: lily-pad, at: [980, 780], size: 0.9 }
      frog: { puppet: frog, at: [975, 778], size: 0.95, flip: true, show: { face: soaked } }
      spray: { prop: water-spray, at: [604, 446], size: 0.9, tilt: 4 }
      appu:
        puppet: baby-elephant
        at: [400, 786]
        size: 0.9
        show: { face: blowing, trunk: raised }
        turn: { head: -12, near-ear: 10, tail: 40, near-front-leg: -10, far-front-leg: -14 }
    film:
      start:
        appu: { show: { face: happy, trunk: curled }, turn: { head: 0 } }
        spray: { hidden: true, size: 0.1 }
        moon: { show: { face: curious, foam: none } }
        frog: { show: { face: happy } }
      line 1:
        - appu: { turn: { head: 20, trunk: 24 } }
        - appu: settle
          length: 0.5
        - spray: settle
          moon: settle
        - frog: { settle, bounce }
          spray: pulse
          lily-pad: wobble
        - appu: { talk, show: { face: surprised, trunk: curled }, turn: { head: 8 } }
          spray: { vanish, size: 0.8, move: [690, 500] }
          length: 1.5
      line 2:
        - moon: { shake, show: { face: smiling, foam: none } }
          frog: { shake, show: { face: happy } }
          appu: { nod, show: { face: happy }, turn: { head: -10 } }
        - moon: { wobble, show: { face: laughing } }
          camera: { at: [720, 440], zoom: 1.26 }
        - appu: { shake, show: { face: determined }, turn: { head: 6 } }

  # 4. A bedtime banana, on tiptoe.
  - backdrop: starry-sky
    camera: { at: [640, 470], zoom: 1.14 }
    cast:
      moon: { puppet: moon, at: [960, 250], size: 1.1, flip: true, tilt: 12, show: { face: hungry } }
      rock: { prop: river-rock, at: [440, 820] }
      frog: { puppet: frog, at: [760, 830], size: 0.7, flip: true, turn: { head: -12 } }
      banana: { prop: banana, at: [712, 292], size: 1.1, tilt: -4, on: appu.trunk }
      wobble: { prop: wobble-lines, at: [480, 574], size: 0.9, tilt: -4 }
      appu:
        puppet: baby-elephant
        at: [514, 710]
        show: { face: trying, trunk: reaching, shadow: tiptoe }
        turn: { body: -36, head: 24, near-front-leg: -20, far-front-leg: -50, near-back-leg: 38, far-back-leg: 14, tail: 70 }
    film:
      start:
        appu:
          show: { face: happy, shadow: wide }
          turn: { body: 0, head: 6, near-front-leg: 0, far-front-leg: 0, near-back-leg: 0, far-back-leg: 0, tail: 0 }
          at: [446, 704]
        moon: { show: { face: curious } }
        wobble: { hidden: true }
        camera: { at: [540, 520], zoom: 1.4 }
      line 1:
        - appu: { wave: trunk }
          banana: pulse
        - appu: { talk, turn: { head: -10 } }
          camera: settle
        - moon: { settle, pulse }
          length: 0.6
      line 2:
        - appu: settle
        - appu: { wobble, wave: [near-front-leg, far-front-leg] }
          wobble: appear
          frog: bounce
          length: 1.5
        - moon: { shake, show: { face: laughing } }
          appu: wobble
          length: 2

  # 5. The lullaby works, on the frog.
  - backdrop: river-night
    camera: { at: [690, 550], zoom: 1.62 }
    cast:
      moon: { puppet: moon, at: [925, 385], size: 0.66, flip: true, tilt: 14, show: { face: laughing } }
      lily-pad: { prop: lily-pad, at: [880, 770], size: 0.95 }
      frog: { puppet: frog, at: [870, 768], size: 0.9, flip: true, show: { face: asleep }, turn: { head: 14 } }
      appu:
        puppet: baby-elephant
        at: [510, 780]
        size: 0.95
        show: { pose: sitting, face: singing, trunk: curled }
        turn: { head: -14 }
      song: { prop: music-notes, at: [704, 484], size: 0.66, tilt: -22 }
    film:
      start:
        appu: { show: { face: happy }, turn: { head: 0 } }
        frog: { show: { face: happy }, turn: { head: 0 } }
        moon: { show: { face: smiling } }
        song: { hidden: true, size: 0.2, at: [660, 560] }
        camera: { zoom: 1.45 }
      line 1:
        - appu: nod
        - appu: { settle, talk, wave: trunk }
          song: settle
          frog: wobble
          camera: settle
          length: 2
        - moon: { wobble, show: { face: drowsy } }
          appu: talk
          song: pulse
          frog: { turn: { head: 8 } }
      line 2:
        - frog: { settle, pulse }
          song: vanish
          appu: { show: { face: surprised }, turn: { head: 10 } }
        - moon: { settle, bounce }
          appu: { turn: { head: -14 } }
        - appu: { shake, show: { face: determined }, turn: { head: 0 } }
          length: 0.6

  # 6. Appu has a blanket, and the moon has none.
  - backdrop: banyan-night
    camera: { at: [690, 520], zoom: 1.3 }
    cast:
      moon: { puppet: moon, at: [990, 335], size: 0.8, flip: true, tilt: 8, show: { face: chilly } }
      appu:
        puppet: baby-elephant-lying
        at: [812, 812]
        size: 0.85
        show: { blanket: lifted, face: drowsy, trunk: pointing }
        turn: { head: -12, trunk: -14, near-ear: 10 }
      mama:
        puppet: mother-elephant
        at: [296, 780]
        size: 0.8
        show: { face: loving, trunk: holding }
        turn: { head: 8 }
    film:
      start:
        appu: { show: { blanket: none, face: happy, trunk: drooping }, turn: { head: 4, trunk: 0, near-ear: 0 } }
        mama: { show: { face: gentle, trunk: resting }, turn: { head: 0 } }
        moon: { show: { face: smiling } }
        camera: { at: [660, 600], zoom: 1.45 }
      line 1:
        - appu: { wave: near-ear, show: { face: drowsy }, turn: { head: -16, trunk: -20 } }
          mama: { turn: { head: 8 } }
        - mama: settle
          appu: { show: { blanket: lifted }, turn: { head: 0, trunk: 0 } }
        - appu: { nod, show: { blanket: wrapped, face: happy } }
          mama: { nod, show: { trunk: beckoning } }
      line 2:
        - appu: { talk, show: { face: surprised, trunk: pointing }, turn: { head: -12, trunk: -14 } }
          mama: { show: { face: gentle }, turn: { head: -8 } }
          camera: settle
        - moon: { settle, tremble }
          appu: talk

  # 7. Mama and Appu blow a cloud up to the moon's chin.
  - backdrop: starry-sky
    cast:
      moon: { puppet: moon, at: [940, 190], size: 1.1, flip: true, tilt: 6, show: { face: smiling } }
      cloud: { prop: night-cloud, at: [945, 326], size: 0.88, tilt: -4 }
      mama:
        puppet: mother-elephant
        at: [240, 820]
        size: 0.88
        show: { face: blowing, trunk: raised }
        turn: { head: -12 }
      appu:
        puppet: baby-elephant
        at: [600, 842]
        size: 0.8
        show: { pose: sitting, blanket: wrapped, face: blowing, trunk: pointing }
        turn: { head: -14 }
      mamas-breath: { prop: puff-of-air, at: [640, 354], size: 0.6, tilt: -26 }
      appus-breath: { prop: puff-of-air, at: [828, 528], size: 0.6, tilt: -58 }
    film:
      start:
        mama: { show: { face: gentle, trunk: beckoning }, turn: { head: 4, trunk: 20 } }
        appu: { show: { face: happy, trunk: curled }, turn: { head: 4, trunk: 20 } }
        moon: { show: { face: chilly } }
        cloud: { at: [690, 400], size: 0.6 }
        mamas-breath: { hidden: true, size: 0.2 }
        appus-breath: { hidden: true, size: 0.2 }
      line 1:
        - mama: { show: { trunk: raised }, turn: { head: -12, trunk: 0 } }
          appu: { show: { trunk: pointing }, turn: { head: -14, trunk: 0 } }
          moon: tremble
        - appu: { talk, nod }
          mama: { talk, nod }
          length: 1.3
        - appu: { settle, tremble }
          mama: settle
          mamas-breath: settle
          appus-breath: settle
          cloud: { wobble, move: [760, 380] }
          length: 0.7
      line 2:
        - cloud: { settle, wobble }
          mamas-breath: { pulse, vanish }
          appus-breath: { pulse, vanish }
          length: 1.5
        - moon: { settle, wobble }
          appu: { bounce, show: { face: happy, trunk: curled } }
          mama: { show: { face: loving, trunk: beckoning } }
          camera: { at: [760, 380], zoom: 1.2 }

  # 8. Everyone is asleep.
  - backdrop: banyan-night
    camera: { at: [670, 510], zoom: 1.16 }
    cast:
      moon: { puppet: moon, at: [980, 305], size: 0.9, flip: true, tilt: -14, show: { face: asleep } }
      cloud: { prop: night-cloud, at: [980, 412], size: 0.78 }
      frog: { puppet: frog, at: [930, 812], size: 0.55, show: { face: asleep }, turn: { head: -12 } }
      mama: { puppet: mother-elephant-lying, at: [480, 786], size: 0.92, turn: { head: 8 } }
      appu:
        puppet: baby-elephant-lying
        at: [450, 830]
        size: 0.85
        show: { blanket: wrapped, face: asleep, trunk: tucked }
        turn: { head: 10 }
    film:
      start:
        moon: { tilt: 4, show: { face: drowsy } }
        appu: { show: { face: drowsy, trunk: drooping }, turn: { head: -8 } }
        mama: { show: { face: gentle }, turn: { head: -4 } }
        camera: { at: [860, 380], zoom: 1.7 }
      line 1:
        - moon: nod
        - moon: settle
        - appu: { nod, turn: { head: 2 } }
          camera: { at: [540, 620], zoom: 1.55 }
          length: 2
      line 2:
        - appu: { settle, wave: near-ear }
        - mama: { talk, turn: { head: 10, trunk: 6 } }
        - mama: settle
          frog: pulse
          camera: settle
