theme: fairy-tale
ages: 9-12
access: premium
published: 2027-01-07
credits: A tale of the Brothers Grimm. Model-written retelling, model-translated.
