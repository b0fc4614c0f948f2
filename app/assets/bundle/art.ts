// Written by `npm run content -- bundle`. Edit the files in content/ instead.

export const art = {
  "avatars": {
    "elephant": require("./art/avatars/elephant.webp") as number,
    "fox": require("./art/avatars/fox.webp") as number,
    "monkey": require("./art/avatars/monkey.webp") as number,
    "owl": require("./art/avatars/owl.webp") as number,
    "peacock": require("./art/avatars/peacock.webp") as number,
    "rabbit": require("./art/avatars/rabbit.webp") as number,
    "tiger": require("./art/avatars/tiger.webp") as number,
    "turtle": require("./art/avatars/turtle.webp") as number,
  },
  "illustrations": {
    "empty": require("./art/illustrations/empty.webp") as number,
    "error": require("./art/illustrations/error.webp") as number,
    "grown-up": require("./art/illustrations/grown-up.webp") as number,
    "mail": require("./art/illustrations/mail.webp") as number,
    "offline": require("./art/illustrations/offline.webp") as number,
    "rest": require("./art/illustrations/rest.webp") as number,
    "star": require("./art/illustrations/star.webp") as number,
    "star-empty": require("./art/illustrations/star-empty.webp") as number,
    "welcome": require("./art/illustrations/welcome.webp") as number,
  },
  "themes": {
    "adventure": require("./art/themes/adventure.webp") as number,
    "bedtime": require("./art/themes/bedtime.webp") as number,
    "fairy-tale": require("./art/themes/fairy-tale.webp") as number,
    "fantasy": require("./art/themes/fantasy.webp") as number,
    "festival": require("./art/themes/festival.webp") as number,
    "healthy-habits": require("./art/themes/healthy-habits.webp") as number,
    "indian-mythology": require("./art/themes/indian-mythology.webp") as number,
    "moral": require("./art/themes/moral.webp") as number,
  },
};
