theme: fairy-tale
ages: 3-5
access: premium
published: 2027-01-07
credits: A Russian folk tale. Model-written retelling, model-translated.
