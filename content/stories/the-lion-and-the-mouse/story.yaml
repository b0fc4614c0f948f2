theme: moral
ages: 3-5
access: free
published: 2027-01-07
credits: A fable of Aesop. Model-written retelling, model-translated.
