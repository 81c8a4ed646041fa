exam: TOEIC
part: '4'
templates:
  - id: p4-museum-artist-tour
    variantCount: 20
    intro: tour information
    parameters:
      subject:
        columns: [said, option]
        rows:
          - waves, beaches and fishing boats | Coastal scenes
          - the faces of her friends and relatives | Portraits
          - crowded streets and tall buildings | City life
          - horses, foxes and birds | Animals
          - roses, lilies and poppies | Flowers
      fact:
        columns: [said, option]
        rows:
          - she never took a single art lesson | She was self-taught.
          - she didn't pick up a brush until she was sixty | She started late in life.
          - she mixed all her colors herself from soil and berries | She made her own paints.
          - she signed her work with a man's name | She hid her identity.
          - she gave every picture away rather than take money for it | She never sold her work.
      rule:
        columns: [said, option]
        rows:
          - keep your cameras and phones in your pockets | Taking pictures
          - finish any snacks or coffee before we go in | Eating or drinking
          - leave your backpacks here in the cloakroom | Carrying bags
          - stay with me rather than wandering off alone | Leaving the group
          - keep your hands well away from the frames | Touching the artwork
    script: |
      W: Good afternoon, and welcome to the Ashby Museum of Art. My name is Colette, and I'll be taking you through our special exhibition on the painter Edith Marlowe. This is the first time that so many of her works have been brought together in one place. As you'll see, she spent almost her entire career painting {{subject.said}}. What most visitors are surprised to learn is that {{fact.said}}. Our tour will last about forty-five minutes, and you're welcome to ask questions along the way. I have just one request. Please {{rule.said}}. Now, follow me.
    questions:
      - stem: What did Edith Marlowe mainly paint?
        correct: '{{subject.option}}'
        distractorsFrom: subject.option
        explanation: Ses sujets, **« {{subject.said}} »**, sont des « {{subject.option}} », pas des « {{distractors[0]}} ».
        difficulty: 1
      - stem: According to the speaker, what is surprising about the artist?
        correct: '{{fact.option}}'
        distractorsFrom: fact.option
        explanation: Le fait étonnant, **« {{fact.said}} »**, devient « {{fact.option}} » La guide ne dit pas « {{distractors[0]}} »
      - stem: What should the listeners avoid during the tour?
        correct: '{{rule.option}}'
        distractorsFrom: rule.option
        explanation: La consigne **« {{rule.said}} »** interdit « {{rule.option}} ». Rien n’est dit sur « {{distractors[0]}} ».
  - id: p4-chocolate-factory-tour
    variantCount: 20
    intro: tour information
    parameters:
      gear:
        columns: [said, option]
        rows:
          - these nets, to keep your hair out of the way | Head coverings
          - these foam plugs, because the machines are loud | Hearing protection
          - these plastic goggles, in case anything splashes | Safety glasses
          - these rubber boots, because the floors can be slippery | Special footwear
          - these tags, which show that you're our guests | Visitor badges
      first:
        columns: [said, option]
        rows:
          - the room where our scientists try out new flavors | A laboratory
          - the huge hall where sacks of beans are kept | A storage area
          - the line where the bars are wrapped and boxed | A packaging area
          - the glass building where we grow our own cocoa trees | A greenhouse
          - the bay where the trucks are filled | A loading dock
      end:
        columns: [said, option]
        rows:
          - pour and decorate a bar of your own | Make a product
          - say hello to the woman who started the company | Meet the founder
          - see a short documentary about our growers | Watch a film
          - buy anything in our store for twenty percent less | Shop at a discount
          - pose together for a souvenir picture | Take a group photograph
    script: |
      M: Hello, everyone, and welcome to the Delacourt Chocolate Factory. Every day, we make more than fifty thousand bars here, and over the next hour you're going to find out how we do it. Since this is a working plant, I need each of you to put on {{gear.said}}. You can hand them back to me when we're done. We're going to take a slightly different route than usual today, so our first stop will be {{first.said}}. And be sure to stay until the very end, because that's when you'll get to {{end.said}}.
    questions:
      - stem: What are the listeners required to wear?
        correct: '{{gear.option}}'
        distractorsFrom: gear.option
        explanation: Il distribue **« {{gear.said}} »**, donc « {{gear.option}} », et non « {{distractors[0]}} ».
      - stem: What will the listeners see first?
        correct: '{{first.option}}'
        distractorsFrom: first.option
        explanation: Le premier arrêt, **« {{first.said}} »**, est « {{first.option}} », pas « {{distractors[0]}} ».
      - stem: What can the listeners do at the end of the tour?
        correct: '{{end.option}}'
        distractorsFrom: end.option
        explanation: À la fin, on peut **« {{end.said}} »**, soit « {{end.option}} ». Il ne promet pas « {{distractors[0]}} ».
  - id: p4-park-trail-choice
    variantCount: 20
    intro: talk and trail guide
    parameters:
      closure:
        columns: [said, option]
        rows:
          - the wooden crossing over the stream is being rebuilt | A bridge is under repair.
          - eagles are raising their chicks up there | Birds are nesting.
          - the path is still buried under a meter of snow | There is deep snow.
          - biologists are using the area for a study | Research is under way.
          - the grass is so dry that a single spark could set it alight | There is a risk of fire.
      trail:
        columns: [said, option]
        rows:
          - two | Fern Trail
          - four | Meadow Trail
          - five | Canyon Trail
          - seven | Lakeside Trail
          - nine | Pine Trail
      advice:
        columns: [said, option]
        rows:
          - top up your bottles at the fountain | Get some water
          - spray your arms and legs to keep the mosquitoes off | Apply insect repellent
          - check that you've locked your cars | Secure their vehicles
          - write your names in the hikers' logbook | Sign a register
          - borrow a pair of walking poles from the shed | Pick up some equipment
    passage: |
      | Trail | Length |
      | --- | --- |
      | Fern Trail | 2 km |
      | Meadow Trail | 4 km |
      | Canyon Trail | 5 km |
      | Lakeside Trail | 7 km |
      | Pine Trail | 9 km |
    script: |
      M2: Good morning, and welcome to Redstone National Park. I'm Walter, the ranger who'll be leading today's hike. I know that some of you were hoping to climb to the summit, but I'm afraid that route is off limits this month because {{closure.said}}. Don't be too disappointed, though. If you look at your trail guide, you'll see that we have five other choices, and we'll be taking the one that's {{trail.said}} kilometers long. It's my personal favorite at this time of year. We'll set off in ten minutes, so please use that time to {{advice.said}}.
    questions:
      - stem: Why is the route to the summit closed?
        correct: '{{closure.option}}'
        distractorsFrom: closure.option
        explanation: L’accès est interdit (« off limits ») car **« {{closure.said}} »**, soit « {{closure.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: Look at the graphic. Which trail will the listeners take?
        correct: '{{trail.option}}'
        distractorsFrom: trail.option
        explanation: Le sentier **« {{trail.said}} kilometers long »** est {{trail.option}} dans le tableau. {{distractors[0]}} a une autre longueur.
      - stem: What should the listeners do before leaving?
        correct: '{{advice.option}}'
        distractorsFrom: advice.option
        explanation: Ils ont dix minutes pour **« {{advice.said}} »**, donc « {{advice.option}} », pas « {{distractors[0]}} ».
  - id: p4-city-bus-free-time
    variantCount: 20
    intro: tour information
    parameters:
      fame:
        columns: [said, option]
        rows:
          - its hand-painted bowls and vases | Its pottery
          - its oysters, crab and grilled sardines | Its seafood
          - its beautifully designed old buildings | Its architecture
          - the singers and guitarists who play on every corner | Its street musicians
          - its little shops full of old clocks and furniture | Its antique stores
      meeting:
        columns: [said, option]
        rows:
          - beside the bronze figure of the general on horseback | At a statue
          - next to the big jets of water in the square | At a fountain
          - on the steps of the place where you're staying tonight | At a hotel
          - at the gate to the public rose gardens | At a park entrance
          - outside the building where the trains come in | At a railway station
      meaning:
        columns: [said, option]
        rows:
          - Please don't be even a minute late getting back | To warn against returning late
          - Some of you asked whether we could add a stop at the castle | To turn down a suggestion
          - You might wonder why we're eating dinner so early today | To explain a mealtime
          - If you get seasick, take your tablets by half past four | To advise taking medicine in time
          - The brochure says that we sail at six, but ignore that | To correct a printed schedule
    script: |
      W: All right, everyone, our bus is now pulling into the Old Quarter, where you'll have two hours to explore on your own. People come here from all over the country for {{fame.said}}, and you'll soon see why. The streets are too narrow for the bus to wait here, so our driver will pick us up somewhere else. When your free time is over, look for me {{meeting.said}}. I'll be holding this yellow flag. And one last thing. {{meaning.said}}. The ferry leaves at five. Now, watch your step as you get off, and have a wonderful time.
    questions:
      - stem: What is the Old Quarter known for?
        correct: '{{fame.option}}'
        distractorsFrom: fame.option
        explanation: On y vient pour **« {{fame.said}} »**, soit « {{fame.option}} », et non « {{distractors[0]}} ».
      - stem: Where will the group meet?
        correct: '{{meeting.option}}'
        distractorsFrom: meeting.option
        explanation: Le rendez-vous est **« {{meeting.said}} »**, donc « {{meeting.option}} », pas « {{distractors[0]}} ».
      - stem: Why does the speaker say, "The ferry leaves at five"?
        correct: '{{meaning.option}}'
        distractorsFrom: meaning.option
        explanation: L’horaire complète **« {{meaning.said}} »**. L’intention est « {{meaning.option}} », et non « {{distractors[0]}} ».
        difficulty: 3
  - id: p4-historic-house-tour
    variantCount: 20
    intro: tour information
    parameters:
      owner:
        columns: [said, option]
        rows:
          - writing novels that sold around the world | An author
          - composing operas and symphonies | A musician
          - dreaming up and patenting new machines | An inventor
          - lending money to railroads and mines | A banker
          - commanding vessels on voyages to Asia | A ship's captain
      original:
        columns: [said, option]
        rows:
          - the colored glass panes that let in the light | The windows
          - the oak steps leading to the upper floor | The staircase
          - the marble hearth where logs were burned | The fireplace
          - the painted panels high above your heads | The ceiling
          - the mosaic tiles beneath your feet | The floor
      use:
        columns: [said, option]
        rows:
          - couples rent the house for their big day | By hosting weddings
          - studios pay to shoot period dramas here | By serving as a film set
          - travelers can book a night in the bedrooms | By offering accommodations
          - we sell the apples and pears from the orchard | By selling produce
          - people pay to study drawing in the old stables | By holding art classes
    script: |
      M: Please step inside, everyone. We're now standing in the entrance hall of Elmhurst Lodge, which was built in eighteen seventy-two for Samuel Prewitt. Mr. Prewitt made his fortune by {{owner.said}}, and he lived here until he was ninety. Sadly, a fire later destroyed much of the interior, so most of what you'll see is a careful copy. In this room, only one feature survived: {{original.said}}. As you can imagine, a property like this is costly to maintain, and we receive no public funding. Luckily, {{use.said}}, and that covers most of our bills.
    questions:
      - stem: Who was Samuel Prewitt?
        correct: '{{owner.option}}'
        distractorsFrom: owner.option
        explanation: Il a fait fortune par **« {{owner.said}} »**. C’était « {{owner.option}} », pas « {{distractors[0]}} ».
      - stem: What part of the entrance hall is original?
        correct: '{{original.option}}'
        distractorsFrom: original.option
        explanation: Seul rescapé de l’incendie, **« {{original.said}} »** désigne « {{original.option}} ». « {{distractors[0]}} » n’est pas cité.
      - stem: How does the property earn money?
        correct: '{{use.option}}'
        distractorsFrom: use.option
        explanation: Les factures sont payées parce que **« {{use.said}} »**, soit « {{use.option}} », et non « {{distractors[0]}} ».
  - id: p4-wildlife-cruise
    variantCount: 20
    intro: tour information
    parameters:
      background:
        columns: [said, option]
        rows:
          - I earned my living catching cod in these waters | She worked in fishing.
          - I gave biology lessons at the local high school | She was a teacher.
          - I shot nature documentaries for television | She made films.
          - I rescued sailors in trouble along this shore | She was in the coast guard.
          - I treated sick creatures at the city zoo | She was a veterinarian.
      tip:
        columns: [said, option]
        rows:
          - climb the stairs to the very top of the boat | Going to the upper deck
          - rent a pair of field glasses from the crew | Using binoculars
          - make as little noise as you possibly can | Keeping quiet
          - look where the gulls are circling and diving | Watching the birds
          - put on dark lenses to cut the glare | Wearing sunglasses
      promise:
        columns: [said, option]
        rows:
          - you can sail with us again without paying | Another trip
          - we'll give you back every cent you paid | A full refund
          - we'll give you an illustrated guide to sea life | A book
          - we'll treat you to lunch at the harbor café | A meal
          - we'll give you a pass for the maritime museum | An admission ticket
    script: |
      W: Welcome aboard the Northern Star, everyone. I'm Bridget, your guide on this morning's whale-watching cruise. I've been doing this for six seasons now, and before that, {{background.said}}. It'll take us about forty minutes to reach the feeding grounds, so make yourselves comfortable. Once we get there, the best way to spot a whale is to {{tip.said}}. We've been lucky every day this week. Of course, these are wild animals, and they don't keep to a timetable. So if we don't see any at all today, {{promise.said}}. That's our company's guarantee.
    questions:
      - stem: What does the speaker say about her past?
        correct: '{{background.option}}'
        distractorsFrom: background.option
        explanation: Après « before that », **« {{background.said}} »** signifie « {{background.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What does the speaker recommend?
        correct: '{{tip.option}}'
        distractorsFrom: tip.option
        explanation: Pour repérer une baleine, il faut **« {{tip.said}} »**, soit « {{tip.option}} », pas « {{distractors[0]}} ».
      - stem: What will the listeners receive if no whales are seen?
        correct: '{{promise.option}}'
        distractorsFrom: promise.option
        explanation: La garantie, **« {{promise.said}} »**, correspond à « {{promise.option}} », et non à « {{distractors[0]}} ».
  - id: p4-coworking-visit
    variantCount: 20
    intro: talk
    parameters:
      past:
        columns: [said, option]
        rows:
          - workers once wove cotton cloth in this very room | A textile mill
          - children once had their lessons in these rooms | A school
          - the city's letters and parcels were once sorted here | A post office
          - people once came here to deposit their savings | A bank
          - audiences once came here to watch plays | A theater
      popular:
        columns: [said, option]
        rows:
          - the Friday mixers where they make business contacts | The networking events
          - being able to get in at any hour of the day or night | The round-the-clock access
          - the soundproof room where they make podcasts | The recording studio
          - the lawyer who answers their questions at no charge | The free legal advice
          - the indoor racks where they can lock up their bikes | The bicycle storage
      urgency:
        columns: [said, option]
        rows:
          - we have only three desks left | Space is limited.
          - our monthly rate goes up on the first | Prices will increase.
          - the first ten to join get a private locker | Early members get a benefit.
          - it takes us three weeks to approve a new member | Processing takes time.
          - our sign-up office closes for the summer on Friday | An office will be shut.
    script: |
      M2: Thanks for coming to look around the Hive, our shared workspace for freelancers and small companies. You may have noticed that this isn't a typical office building. In fact, {{past.said}}. We bought the property five years ago and modernized it from top to bottom. Today, about two hundred people work here. They all get fast Internet and the use of our meeting rooms, but what they tell us they value most is {{popular.said}}. If you like what you see this morning, I'd suggest applying right away, because {{urgency.said}}. Let's begin upstairs.
    questions:
      - stem: What did the building use to be?
        correct: '{{past.option}}'
        distractorsFrom: past.option
        explanation: Ici, « once » veut dire « autrefois ». **« {{past.said}} »** décrit « {{past.option}} », pas « {{distractors[0]}} ».
      - stem: What do members appreciate most?
        correct: '{{popular.option}}'
        distractorsFrom: popular.option
        explanation: Ils apprécient surtout **« {{popular.said}} »**, soit « {{popular.option}} », et non « {{distractors[0]}} ».
      - stem: Why should the listeners apply soon?
        correct: '{{urgency.option}}'
        distractorsFrom: urgency.option
        explanation: Il faut faire vite car **« {{urgency.said}} »**, donc « {{urgency.option}} » Il ne dit pas « {{distractors[0]}} »
  - id: p4-farm-visit
    variantCount: 20
    intro: talk
    parameters:
      audience:
        columns: [said, option]
        rows:
          - you all run kitchens and plan menus | Restaurant chefs
          - you're all working toward degrees in agriculture | University students
          - you're all here to write articles about us | Journalists
          - you're all thinking of putting money into our business | Potential investors
          - you all choose what goes on grocery store shelves | Supermarket buyers
      technique:
        columns: [said, option]
        rows:
          - we fly small unmanned aircraft over the fields to check the crops | It uses drones.
          - we catch every drop that falls on our roofs | It collects rainwater.
          - our wind turbines supply all the power we need | It generates electricity.
          - we never spray any chemicals on our plants | It avoids pesticides.
          - robots do all of our picking | It has automated the harvest.
      plan:
        columns: [said, option]
        rows:
          - buy the forty acres next door | Acquire more land
          - start shipping our vegetables to Canada | Begin exporting
          - set up twenty hives and produce honey | Keep bees
          - sell directly to the public from a shop by the gate | Open a store
          - run a summer camp for local schoolchildren | Start a youth program
    script: |
      W: Welcome to Green Hollow Farm. I understand that {{audience.said}}, so I'll try to focus on what's most useful to you. My grandparents started out here with a single field of potatoes, and we now grow more than thirty kinds of vegetables. A lot has changed since their day. The thing that really makes us different from other farms in the valley is that {{technique.said}}. You'll see how that works in a few minutes. And we're not stopping there. Next year, we intend to {{plan.said}}. Now, if you'll climb onto the trailer, we'll get going.
    questions:
      - stem: Who most likely are the listeners?
        correct: '{{audience.option}}'
        distractorsFrom: audience.option
        explanation: Elle leur dit **« {{audience.said}} »**. Ce sont des « {{audience.option}} », pas des « {{distractors[0]}} ».
      - stem: How is the farm different from others nearby?
        correct: '{{technique.option}}'
        distractorsFrom: technique.option
        explanation: Sa particularité, **« {{technique.said}} »**, se résume par « {{technique.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What does the farm plan to do next year?
        correct: '{{plan.option}}'
        distractorsFrom: plan.option
        explanation: Après « we intend to », **« {{plan.said}} »** équivaut à « {{plan.option}} », et non à « {{distractors[0]}} ».
  - id: p4-science-audio-guide
    variantCount: 20
    intro: recorded audio guide
    parameters:
      theme:
        columns: [said, option]
        rows:
          - how storms, clouds and rainbows form | Weather
          - how your heart, lungs and brain work | The human body
          - how the planets travel around the sun | The solar system
          - how people have gone from carts to high-speed trains | Transportation
          - how giant reptiles lived millions of years ago | Dinosaurs
      button:
        columns: [said, option]
        rows:
          - listen in Spanish, German or Japanese | To change the language
          - make my voice louder or softer | To adjust the volume
          - hear any section over again | To repeat a recording
          - have a member of staff come to you | To request assistance
          - see exactly where you are in the building | To view a map
      sponsor:
        columns: [said, option]
        rows:
          - the faculty and students of Wexford College | A university
          - the pilots and cabin crews of Skylark Aviation | An airline
          - your daily source of news, the Morning Courier | A newspaper
          - the mayor and the members of the council | The city government
          - the doctors and nurses of Lakeview Medical Center | A hospital
    script: |
      M: Welcome to the Newbury Science Center, and thank you for choosing our audio guide. You're about to enter our newest gallery, where you'll discover {{theme.said}}. There are twelve stops in all, each marked with a number on the wall. Your device will start playing automatically as you approach each one, so you can go at your own pace. If at any time you'd like to {{button.said}}, just press the red button. This exhibition was made possible by a generous gift from {{sponsor.said}}. When you've finished, please leave your device in the basket by the exit.
    questions:
      - stem: What is the exhibition about?
        correct: '{{theme.option}}'
        distractorsFrom: theme.option
        explanation: On y découvre **« {{theme.said}} »**, donc le thème « {{theme.option}} », pas « {{distractors[0]}} ».
        difficulty: 1
      - stem: Why would listeners press the red button?
        correct: '{{button.option}}'
        distractorsFrom: button.option
        explanation: Le bouton sert à **« {{button.said}} »**, soit « {{button.option}} », et non « {{distractors[0]}} ».
      - stem: Who helped pay for the exhibition?
        correct: '{{sponsor.option}}'
        distractorsFrom: sponsor.option
        explanation: Le don (« gift ») vient de **« {{sponsor.said}} »**, c’est-à-dire « {{sponsor.option}} », pas « {{distractors[0]}} ».
  - id: p4-studio-backstage-tour
    variantCount: 20
    intro: tour information
    parameters:
      program:
        columns: [said, option]
        rows:
          - contestants answer questions to win cash | A quiz show
          - our anchors report the day's top stories | A news program
          - famous chefs prepare their favorite dishes | A cooking show
          - puppets teach youngsters to read and count | A children's program
          - former players discuss the weekend's matches | A sports program
      skipped:
        columns: [said, option]
        rows:
          - some actors are practicing their lines in there | A rehearsal is in progress.
          - the walls were painted this morning and are still wet | It has just been painted.
          - the only person with a key is away | It cannot be unlocked.
          - we started late and have to make up twenty minutes | There is not enough time.
          - it holds just ten people, and there are thirty of you | The group is too large.
      chance:
        columns: [said, option]
        rows:
          - get behind a camera and try filming | Operate some equipment
          - dress up in outfits from our best-known series | Try on costumes
          - have one of our stars sign a picture for you | Get an autograph
          - take a seat in the crowd for a live broadcast | Join an audience
          - add your own voice to a cartoon | Make a voice recording
    script: |
      M2: If everyone could move a little closer, please. We're now in Studio Four, the largest at Channel Twelve. You may recognize the set, because this is where, every week, {{program.said}}. Most people are amazed at how much smaller it looks in real life. Normally, our next stop would be the green room, where guests wait before going on the air. Unfortunately, we'll have to skip it today, because {{skipped.said}}. To make up for that, I've arranged something that visitors don't usually get to do. In a few minutes, you'll be able to {{chance.said}}.
    questions:
      - stem: What is produced in Studio Four?
        correct: '{{program.option}}'
        distractorsFrom: program.option
        explanation: Sur ce plateau, **« {{program.said}} »**. C’est « {{program.option}} », pas « {{distractors[0]}} ».
      - stem: Why will the listeners not visit the green room?
        correct: '{{skipped.option}}'
        distractorsFrom: skipped.option
        explanation: L’étape est supprimée (« skip ») car **« {{skipped.said}} »**, soit « {{skipped.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What will the listeners have a chance to do?
        correct: '{{chance.option}}'
        distractorsFrom: chance.option
        explanation: En compensation, ils pourront **« {{chance.said}} »**, donc « {{chance.option}} », et non « {{distractors[0]}} ».
