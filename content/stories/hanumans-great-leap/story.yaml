theme: indian-mythology
ages: 9-12
access: premium
published: 2027-01-07
credits: From the Ramayana. Model-written retelling, model-translated.
