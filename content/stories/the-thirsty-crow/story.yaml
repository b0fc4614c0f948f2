theme: moral
ages: 6-8
access: free
bundled: true
published: 2027-01-07
credits: A fable of Aesop. Model-written retelling, model-translated.
