theme: festival
ages: 9-12
access: free
bundled: true
published: 2027-01-07
credits: An original Deepavali story. Model-written, model-translated.
