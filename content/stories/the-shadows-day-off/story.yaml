theme: fantasy
ages: 6-8
access: premium
published: 2027-01-07
credits: Model-written, model-translated.
