exam: TOEIC
part: '3'
templates:
- id: p3-retail-jacket-return
  variantCount: 20
  parameters:
    reason:
      columns: [said, option]
      rows:
      - it's far too tight across the shoulders | It does not fit.
      - there's a rip in the lining | It is torn.
      - it looks green in daylight, and I wanted gray | It is the wrong color.
      - my wife had just bought me the very same one | He already has one.
      - I was freezing the first time I wore it | It is not warm enough.
    obstacle:
      columns: [said, option]
      rows:
      - you don't have your proof of purchase | A receipt is missing.
      - you bought it more than thirty days ago | A time limit has passed.
      - it came from our clearance rack | The item was on sale.
      - the labels have been cut off | Some tags were removed.
      - it came from our website, not this store | The item was ordered online.
    browse:
      columns: [said, option]
      rows:
      - a new pair of boots | Footwear
      - a necklace for my mother | Jewelry
      - a carry-on bag with wheels | Luggage
      - some sheets and pillowcases | Bedding
      - a couple of frying pans | Cookware
  script: |
    M: Hello. I'd like to return this jacket, please. Unfortunately, {{reason.said}}.
    W: Let me take a look. Hmm. I'm afraid I can't give you your money back, since {{obstacle.said}}.
    M: Oh, I didn't realize that would matter. I shop here all the time. Is there nothing you can do?
    W: I can give you store credit for the full amount. It's good for a year, and you can spend it in any department.
    M: I suppose that works. I've been meaning to get {{browse.said}} anyway.
    W: Then you'll want the second floor. The escalator is just behind you.
  questions:
  - stem: Why is the man returning a jacket?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: La réponse résume son motif, **« {{reason.said}} »**. Il ne dit pas « {{distractors[0]}} »
  - stem: Why is a refund not possible?
    correct: '{{obstacle.option}}'
    distractorsFrom: obstacle.option
    explanation: « Since » introduit la cause du refus, **« {{obstacle.said}} »**, reformulée dans la réponse. Elle n’invoque pas « {{distractors[0]}} »
  - stem: Which department will the man probably visit next?
    correct: '{{browse.option}}'
    distractorsFrom: browse.option
    explanation: Il veut **« {{browse.said}} »**, qu’on trouve au rayon « {{browse.option}} » et non « {{distractors[0]}} ».
- id: p3-retail-laptop-choice
  variantCount: 20
  parameters:
    job:
      columns: [said, option]
      rows:
      - I show houses to buyers all day | A real estate agent
      - I shoot weddings and family portraits | A photographer
      - I give math lessons at a high school | A teacher
      - I prepare tax returns for small firms | An accountant
      - I cover local news for the evening paper | A reporter
    model:
      columns: [said, option]
      rows:
      - it has to last all day without being plugged in | The Aster
      - it has to be really easy to carry | The Breva
      - I want as big a display as possible | The Corso
      - I want to spend as little as I can | The Dalio
      - I need room for a huge number of files | The Elara
    bonus:
      columns: [said, option]
      rows:
      - a padded bag to keep it in | A carrying case
      - two more years of repair coverage | An extended warranty
      - a program that blocks viruses | Security software
      - an hour's lesson with one of our experts | A training session
      - a pair of wireless earphones | An audio accessory
  passage: |
    | Model | Best feature |
    | --- | --- |
    | Aster | Longest battery life |
    | Breva | Lowest weight |
    | Corso | Widest screen |
    | Dalio | Lowest price |
    | Elara | Most storage |
  script: |
    M: Good afternoon. Are you looking for a laptop for home or for work?
    W: For work. {{job.said}}, and my old one has finally stopped working. There are so many here that I don't know where to start.
    M: This chart compares our five best sellers. What matters most to you?
    W: Above all, {{model.said}}. I don't really care about the rest.
    M: Then this is the one for you. And if you buy it before Sunday, we'll include {{bonus.said}} at no charge.
    W: Wonderful. Could I try it out for a minute first?
  questions:
  - stem: Who most likely is the woman?
    correct: '{{job.option}}'
    distractorsFrom: job.option
    explanation: Elle décrit son métier, **« {{job.said}} »**. C’est celui de « {{job.option}} », pas de « {{distractors[0]}} ».
  - stem: Look at the graphic. Which model will the woman probably buy?
    correct: '{{model.option}}'
    distractorsFrom: model.option
    explanation: Sa priorité, **« {{model.said}} »**, est le point fort de « {{model.option}} » dans le tableau. « {{distractors[0]}} » répond à un autre besoin.
    difficulty: 3
  - stem: What is being offered for free?
    correct: '{{bonus.option}}'
    distractorsFrom: bonus.option
    explanation: « At no charge » s’applique à **« {{bonus.said}} »**, soit « {{bonus.option}} », et non à « {{distractors[0]}} ».
- id: p3-retail-slow-sales
  variantCount: 20
  parameters:
    store:
      columns: [said, option]
      rows:
      - novels and travel guides | At a bookstore
      - sofas and dining tables | At a furniture store
      - tents and tennis rackets | At a sporting goods store
      - guitars and pianos | At a music shop
      - drills and hammers | At a hardware store
    cause:
      columns: [said, option]
      rows:
      - a big chain opened just down the road | New competition
      - the lot where our customers parked was closed | A lack of parking
      - we started charging ten percent more | Higher prices
      - we began closing at five instead of eight | Shorter hours
      - all this rain and snow began | Bad weather
    idea:
      columns: [said, option]
      rows:
      - let people order from us over the Internet | Selling online
      - run a few commercials on the local station | Advertising on the radio
      - give regulars points for every purchase | Starting a loyalty program
      - do something more eye-catching with the front window | Changing a display
      - hold a drawing with a really good prize | Organizing a contest
  script: |
    W: Have you seen last month's figures, Ahmed? We sold far fewer {{store.said}} than we did a year ago.
    M: I know. It's been like that ever since {{cause.said}}. Some afternoons I hardly see a single customer.
    W: Well, we can't just wait for things to improve. Maybe we should {{idea.said}}.
    M: That could work. My cousin did the same at her shop, and she noticed a difference within weeks. The owner would have to agree, though.
    W: He's coming in on Thursday. I'll bring it up with him then and see what he says.
  questions:
  - stem: Where do the speakers most likely work?
    correct: '{{store.option}}'
    distractorsFrom: store.option
    explanation: Ils vendent des **« {{store.said}} »**. Ils travaillent donc « {{store.option}} », et non « {{distractors[0]}} ».
    difficulty: 1
  - stem: According to the man, what caused a drop in sales?
    correct: '{{cause.option}}'
    distractorsFrom: cause.option
    explanation: La baisse date du moment où **« {{cause.said}} »**, soit « {{cause.option}} ». Il n’accuse pas « {{distractors[0]}} ».
  - stem: What does the woman suggest?
    correct: '{{idea.option}}'
    distractorsFrom: idea.option
    explanation: « Maybe we should » annonce la suggestion **« {{idea.said}} »**, soit « {{idea.option}} » et non « {{distractors[0]}} ».
- id: p3-retail-flower-order
  variantCount: 20
  parameters:
    occasion:
      columns: [said, option]
      rows:
      - Our firm turns fifty on Friday | A company anniversary
      - Our new showroom welcomes its first customers on Friday | A grand opening
      - We're giving prizes to our best employees on Friday | An awards ceremony
      - Our founder is ending her career on Friday | A retirement party
      - We're collecting donations for the animal shelter on Friday | A fund-raiser
    issue:
      columns: [said, option]
      rows:
      - they don't grow at this time of year | They are out of season.
      - they'd cost twice what you're planning to spend | They are too expensive.
      - they start to droop after just a few hours | They do not last long.
      - their perfume can be overpowering indoors | They have a strong scent.
      - they make quite a few people sneeze | They can cause allergies.
    next:
      columns: [said, option]
      rows:
      - see what my manager thinks | Consult a supervisor
      - look through the pictures on your website | Browse an online gallery
      - stop by and see them for myself | Visit the shop
      - find out exactly how many tables there'll be | Confirm a number
      - get a quote from one other florist | Compare some prices
  script: |
    W: Primrose Lane Flowers. How can I help you?
    M: Hi. {{occasion.said}}, and we need some table arrangements. I can spend about three hundred dollars, and I was thinking of white lilies.
    W: They're lovely, but I should tell you that {{issue.said}}. Have you considered orchids? We have some beautiful ones at the moment.
    M: I hadn't, no, but they do sound elegant. Before I decide, I'd like to {{next.said}}.
    W: Of course. Just let me know by Wednesday at noon, so that we have enough time to get everything ready.
  questions:
  - stem: What event is the man preparing for?
    correct: '{{occasion.option}}'
    distractorsFrom: occasion.option
    explanation: La phrase **« {{occasion.said}} »** décrit « {{occasion.option}} », et non « {{distractors[0]}} ».
  - stem: What does the woman say about the lilies?
    correct: '{{issue.option}}'
    distractorsFrom: issue.option
    explanation: Sa réserve, **« {{issue.said}} »**, est reformulée dans la réponse. Elle ne dit pas « {{distractors[0]}} »
  - stem: What does the man want to do before ordering?
    correct: '{{next.option}}'
    distractorsFrom: next.option
    explanation: Avant de décider, il veut **« {{next.said}} »**, soit « {{next.option}} », pas « {{distractors[0]}} ».
- id: p3-retail-wrong-parcel
  variantCount: 20
  parameters:
    product:
      columns: [said, option]
      rows:
      - desk lamps | Lighting
      - wool rugs | Floor coverings
      - dinner plates | Tableware
      - bath towels | Bathroom linens
      - wall clocks | Timepieces
    problem:
      columns: [said, option]
      rows:
      - there were only two in the box | An order was incomplete.
      - you took the money from my account twice | She was overcharged.
      - they were left at a house across town | A parcel went to the wrong address.
      - three of them were ruined on the way | Some goods were damaged.
      - they're nothing like the ones in your catalog | A description was inaccurate.
    need:
      columns: [said, option]
      rows:
      - the eight digits at the top of your confirmation | An order number
      - the day you bought them | A purchase date
      - the name of the firm that shipped them | A carrier's name
      - the secret word you chose for your account | A password
      - the best number to call you back on | A telephone number
  script: |
    M: Thank you for calling Hearthside Home. My name is Colin. What can I do for you?
    W: Hello. I recently ordered four {{product.said}} from you, and {{problem.said}}. I've been a customer for years, and this has never happened before.
    M: I'm very sorry to hear that. We've just changed over to a new computer system, and there have been quite a few mistakes. I can put it right today. First, could you give me {{need.said}}?
    W: Yes, I have it written down somewhere. Hold on a second while I get my glasses.
  questions:
  - stem: What type of product did the woman order?
    correct: '{{product.option}}'
    distractorsFrom: product.option
    explanation: Les **« {{product.said}} »** entrent dans la catégorie « {{product.option}} », pas dans « {{distractors[0]}} ».
  - stem: Why is the woman calling?
    correct: '{{problem.option}}'
    distractorsFrom: problem.option
    explanation: La réponse résume sa réclamation, **« {{problem.said}} »**. Elle ne signale pas « {{distractors[0]}} »
  - stem: What does the man ask for?
    correct: '{{need.option}}'
    distractorsFrom: need.option
    explanation: Il demande **« {{need.said}} »**, c’est-à-dire « {{need.option}} », et non « {{distractors[0]}} ».
- id: p3-retail-first-shift
  variantCount: 20
  parameters:
    past:
      columns: [said, option]
      rows:
      - waiting on tables | At a restaurant
      - checking guests in and out of their rooms | At a hotel
      - cashing checks and taking deposits | At a bank
      - lending out books | At a library
      - selling tickets and popcorn | At a movie theater
    task:
      columns: [said, option]
      rows:
      - filling the empty shelves in aisle six | Restocking merchandise
      - counting everything in the back room | Taking inventory
      - offering shoppers a taste of our new cheese | Handing out samples
      - getting the boxes off the truck | Unloading a delivery
      - putting new price stickers on the cereal | Relabeling products
    tip:
      columns: [said, option]
      rows:
      - always scan your card when you arrive and leave | Record her hours
      - keep your phone in your locker | Put away a personal device
      - have your green apron on at all times | Wear a uniform
      - say hello to every shopper you pass | Greet customers
      - mop up any spills as soon as you see them | Keep the floor dry
  script: |
    M: Welcome to Greenway Market, Sofia. Have you worked in a supermarket before?
    W: No, but I spent two years {{past.said}}, so I'm used to dealing with the public.
    M: That'll certainly help. This is Ben, who'll be training you this week. Ben, what's the plan for this morning?
    M2: We'll start by {{task.said}}. That should take us until the break.
    W: Sounds good. I'm ready to get started. Is there anything I should know before we begin?
    M2: Just one rule that people tend to forget. Please {{tip.said}}. The store manager is very strict about that.
  questions:
  - stem: Where did the woman most likely work before?
    correct: '{{past.option}}'
    distractorsFrom: past.option
    explanation: Son ancien travail, **« {{past.said}} »**, s’exerce « {{past.option}} » et non « {{distractors[0]}} ».
  - stem: What will the woman be doing this morning?
    correct: '{{task.option}}'
    distractorsFrom: task.option
    explanation: Ben prévoit de commencer par **« {{task.said}} »**, soit « {{task.option}} », pas « {{distractors[0]}} ».
  - stem: What does Ben tell the woman to do?
    correct: '{{tip.option}}'
    distractorsFrom: tip.option
    explanation: La règle **« {{tip.said}} »** se résume par « {{tip.option}} ». Il ne mentionne pas « {{distractors[0]}} ».
- id: p3-retail-sofa-delivery
  variantCount: 20
  parameters:
    source:
      columns: [said, option]
      rows:
      - The woman next door told me about you | From a neighbor
      - I saw your commercial during the evening news | From television
      - I noticed your huge sign beside the highway | From a billboard
      - Your leaflet came through my door | From a mailed flyer
      - Someone in my office bought a bed here | From a coworker
    worry:
      columns: [said, option]
      rows:
      - it won't go up my narrow staircase | Getting it into her home
      - every little stain will show | Keeping it clean
      - I won't be able to put it together myself | Assembling it
      - it'll look wrong next to my curtains | Matching it with her decor
      - it's more than I can afford this month | Paying for it
    policy:
      columns: [said, option]
      rows:
      - take your old sofa away for you | Remove used furniture
      - give you sixty days to change your mind | Allow a trial period
      - throw in two matching cushions | Include free accessories
      - bring it to you this very evening | Provide same-day delivery
      - take fifteen percent off | Reduce a price
  script: |
    M: Welcome to Norwood Furniture. Is this your first visit to our showroom?
    W: Yes. {{source.said}}, so I thought I'd have a look. I really like this cream sofa.
    M: It's one of our most popular pieces, and it's made right here in the region. Shall I write up an order?
    W: I'm tempted, but I'm afraid {{worry.said}}.
    M: A lot of customers say that, and it's rarely a problem in the end. And if you order today, we'll {{policy.said}}.
    W: Hmm, that does make a difference. Let me walk around and think it over.
  questions:
  - stem: How did the woman learn about the store?
    correct: '{{source.option}}'
    distractorsFrom: source.option
    explanation: Elle dit **« {{source.said}} »**, d’où « {{source.option}} » et non « {{distractors[0]}} ».
  - stem: What concerns the woman about the sofa?
    correct: '{{worry.option}}'
    distractorsFrom: worry.option
    explanation: Elle craint que **« {{worry.said}} »**. Son souci est donc « {{worry.option}} », pas « {{distractors[0]}} ».
  - stem: What will the store do if the woman orders today?
    correct: '{{policy.option}}'
    distractorsFrom: policy.option
    explanation: Le vendeur promet **« we'll {{policy.said}} »**, soit « {{policy.option}} ». Il n’offre pas « {{distractors[0]}} ».
- id: p3-retail-bicycle-repair
  variantCount: 20
  parameters:
    fault:
      columns: [said, option]
      rows:
      - it takes forever to stop when I squeeze the levers | The brakes
      - the back wheel keeps losing air | A tire
      - the saddle slides down whenever I sit on it | The seat
      - the front lamp won't come on | A light
      - I can't shift when I'm going uphill | The gears
    use:
      columns: [said, option]
      rows:
      - get to the office and back | For commuting
      - bring restaurant orders to people's homes | For making deliveries
      - train for the regional championship | For competitive racing
      - show visitors around the old town | For guiding tours
      - take my daughter to kindergarten | For transporting a child
    wait:
      columns: [said, option]
      rows:
      - I'll have to get a piece from the manufacturer | A part must be ordered.
      - my mechanic is home with a cold | An employee is sick.
      - there are fifteen bikes ahead of yours | The shop is very busy.
      - we're shut for the long weekend | The shop will close for a holiday.
      - we're having the workshop floor redone | A work area is being renovated.
  script: |
    W: Hi. Could you take a look at my bicycle? The trouble is that {{fault.said}}.
    M: Let's see. Ah, yes. That's a fairly simple repair, about thirty dollars. But it won't be ready until Tuesday, because {{wait.said}}.
    W: Tuesday? That's a problem. I use it every day to {{use.said}}.
    M: In that case, why don't you borrow one of ours? We keep a few for exactly this situation, and there's no charge.
    W: That would be a huge help. I'll take the blue one by the door, if that's all right.
  questions:
  - stem: What part of the bicycle needs attention?
    correct: '{{fault.option}}'
    distractorsFrom: fault.option
    explanation: Le symptôme **« {{fault.said}} »** met en cause « {{fault.option}} », et non « {{distractors[0]}} ».
  - stem: Why will the repair be delayed?
    correct: '{{wait.option}}'
    distractorsFrom: wait.option
    explanation: Le délai vient de **« {{wait.said}} »**, ce que la réponse reformule. Il n’invoque pas « {{distractors[0]}} »
  - stem: What does the woman use her bicycle for?
    correct: '{{use.option}}'
    distractorsFrom: use.option
    explanation: Il lui sert à **« {{use.said}} »**, donc « {{use.option}} » et non « {{distractors[0]}} ».
- id: p3-retail-book-search
  variantCount: 20
  parameters:
    subject:
      columns: [said, option]
      rows:
      - growing vegetables on a balcony | Gardening
      - saving and investing for retirement | Personal finance
      - making quick weeknight dinners | Cooking
      - daily life in ancient Rome | History
      - crossing Asia by train | Travel
    reason:
      columns: [said, option]
      rows:
      - my father turns seventy next week, and he'd love it | To give it as a present
      - my reading group is talking about it next month | To discuss it at a club
      - my professor put it on our required list | To use it for a course
      - I'm supposed to give my opinion of it in a magazine | To write a review
      - I borrowed a friend's and left it on a bus | To replace a lost copy
    solution:
      columns: [said, option]
      rows:
      - try our other store, on Mill Road | Going to another branch
      - download it and read it on a tablet | Buying a digital edition
      - look in our secondhand section downstairs | Checking the used books
      - get the recorded version, read by the author | Listening to an audiobook
      - put your name down for our next shipment | Joining a waiting list
  script: |
    M: Excuse me, I'm looking for the latest book by Helena Marsh. I can't remember the title, but it's about {{subject.said}}.
    W: I know the one you mean. I'm afraid we sold the last new copy this morning. It's been very popular since she was interviewed on television.
    M: Oh, no. I was counting on finding it here. You see, {{reason.said}}.
    W: Well, you could always {{solution.said}}. That's what I'd do.
    M: I hadn't thought of that. I was about to give up and go home. Thanks, you've been really helpful.
  questions:
  - stem: What is the subject of the book?
    correct: '{{subject.option}}'
    distractorsFrom: subject.option
    explanation: Le livre traite de **« {{subject.said}} »**, donc de « {{subject.option}} » et non de « {{distractors[0]}} ».
    difficulty: 1
  - stem: Why does the man want the book?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: De **« {{reason.said}} »**, tu déduis son but, « {{reason.option}} ». Rien n’indique « {{distractors[0]}} ».
  - stem: What does the woman suggest?
    correct: '{{solution.option}}'
    distractorsFrom: solution.option
    explanation: « You could always » introduit le conseil **« {{solution.said}} »**, soit « {{solution.option}} », pas « {{distractors[0]}} ».
- id: p3-retail-closing-time
  variantCount: 20
  parameters:
    busy:
      columns: [said, option]
      rows:
      - everything was half price | A sale was held.
      - that famous actor came in to sign autographs | A celebrity visited.
      - the new game console finally came out | A product was released.
      - three busloads of sightseers stopped outside | Some tourists arrived.
      - the morning paper ran that story about us | An article was published.
    meaning:
      columns: [said, option]
      rows:
      - Do you want to get a pizza with us after we close? | To decline a meal with coworkers
      - Could you stay an extra hour tonight? | To refuse to work overtime
      - Would you like me to drive you home? | To decline the offer of a ride
      - Why do you keep looking at your watch? | To explain why he is checking the time
      - Why have you put your coat on already? | To explain why he is dressed to leave
    tomorrow:
      columns: [said, option]
      rows:
      - someone's coming to check our fire exits | A safety inspection
      - the new cash registers are being put in | An equipment installation
      - two people are coming in about the sales job | Some job interviews
      - we're all getting together to discuss the schedule | A staff meeting
      - they're taking pictures for our catalog | A photo session
  script: |
    W: What a day! I don't think I've sat down once since we opened.
    M: Me neither. I suppose it's no surprise, given that {{busy.said}}. We must have served five hundred people, and the line reached the door all afternoon.
    W: At least. Anyway, we're nearly done. {{meaning.said}}
    M: Oh, my train leaves in fifteen minutes.
    W: I see. Well, you'd better get going soon, then. And remember that we're starting at eight tomorrow, because {{tomorrow.said}}.
    M: I haven't forgotten. I've already set my alarm, and I'll bring coffee for both of us.
  questions:
  - stem: Why was the store busy today?
    correct: '{{busy.option}}'
    distractorsFrom: busy.option
    explanation: « Given that » donne la cause, **« {{busy.said}} »**, que la réponse résume. Rien n’indique « {{distractors[0]}} »
  - stem: Why does the man say, "my train leaves in fifteen minutes"?
    correct: '{{meaning.option}}'
    distractorsFrom: meaning.option
    explanation: Le sens dépend de la question précédente, **« {{meaning.said}} »** « {{distractors[0]}} » supposerait une autre question.
    difficulty: 3
  - stem: What will take place tomorrow morning?
    correct: '{{tomorrow.option}}'
    distractorsFrom: tomorrow.option
    explanation: Ils commencent tôt car **« {{tomorrow.said}} »**, soit « {{tomorrow.option}} » et non « {{distractors[0]}} ».
