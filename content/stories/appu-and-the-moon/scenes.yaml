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

  # 4. A bedtime banana, on tiptoe.
  - backdrop: starry-sky
    camera: { at: [640, 470], zoom: 1.14 }
    cast:
      moon: { puppet: moon, at: [960, 250], size: 1.1, flip: true, tilt: 12, show: { face: hungry } }
      rock: { prop: river-rock, at: [440, 820] }
      frog: { puppet: frog, at: [760, 830], size: 0.7, flip: true, turn: { head: -12 } }
      banana: { prop: banana, at: [712, 292], size: 1.1, tilt: -4 }
      wobble: { prop: wobble-lines, at: [480, 574], size: 0.9, tilt: -4 }
      appu:
        puppet: baby-elephant
        at: [514, 710]
        show: { face: trying, trunk: reaching, shadow: tiptoe }
        turn: { body: -36, head: 24, near-front-leg: -20, far-front-leg: -50, near-back-leg: 38, far-back-leg: 14, tail: 70 }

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
