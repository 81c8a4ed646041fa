exam: TOEIC
part: '4'
templates:
  - id: p4-guest-survey-results
    variantCount: 20
    intro: excerpt from a meeting and survey results
    parameters:
      method:
        columns: [said, option]
        rows:
          - phoning guests a week after their stay | By making calls
          - leaving a printed card on every pillow | By using paper forms
          - stopping guests in the lobby for a chat | By talking face to face
          - sending a link to each guest's inbox | By writing e-mails
          - putting a tablet beside the elevators | By setting up a touch screen
      category:
        columns: [said, option]
        rows:
          - the highest number of complaints | Room noise
          - the second-highest number of complaints | Check-in time
          - exactly thirty complaints | Internet speed
          - the second-lowest number of complaints | Breakfast
          - the lowest number of complaints | Parking
      task:
        columns: [said, option]
        rows:
          - write down three ways we could do better | List some suggestions
          - find out how other hotels in town handle this | Research competitors
          - go over these numbers with the people you supervise | Brief their teams
          - spend a night here as if you were a customer | Stay at the hotel
          - work out how much your department can afford to spend | Prepare a budget
    passage: |
      | Category | Complaints |
      | --- | --- |
      | Room noise | 62 |
      | Check-in time | 45 |
      | Internet speed | 30 |
      | Breakfast | 18 |
      | Parking | 9 |
    script: |
      W: The next item on the agenda is guest satisfaction. Over the summer, we collected opinions by {{method.said}}, and we got far more responses than last year. On the whole, people enjoy staying with us, but there's room for improvement. This table shows what they were unhappy about. We'll get to all five areas eventually. However, the hotel's owners have asked us to start with the one that received {{category.said}}, because they believe it can be fixed quickly. So, before we meet again next Tuesday, I'd like each of you to {{task.said}}.
    questions:
      - stem: How was the feedback collected?
        correct: '{{method.option}}'
        distractorsFrom: method.option
        explanation: La méthode, **« {{method.said}} »**, revient à « {{method.option}} », pas à « {{distractors[0]}} ».
      - stem: Look at the graphic. Which category will be addressed first?
        correct: '{{category.option}}'
        distractorsFrom: category.option
        explanation: Cherche dans le tableau **« {{category.said}} »**. C’est la ligne « {{category.option}} », et non « {{distractors[0]}} ».
      - stem: What are the listeners asked to do before Tuesday?
        correct: '{{task.option}}'
        distractorsFrom: task.option
        explanation: Chacun doit **« {{task.said}} »**, soit « {{task.option}} ». Elle ne demande pas « {{distractors[0]}} ».
  - id: p4-restaurant-shift-briefing
    variantCount: 20
    intro: excerpt from a meeting
    parameters:
      party:
        columns: [said, option]
        rows:
          - the players who won yesterday's hockey championship | A sports team
          - the mayor and the entire city council | Local politicians
          - the actors and director shooting a movie in town | A film crew
          - sixty people on a sightseeing trip from Italy | A group of tourists
          - the surgeons attending a convention next door | Medical professionals
      menu:
        columns: [said, option]
        rows:
          - we've run out of lobster, so don't take orders for it | A dish is unavailable.
          - the steak now costs three dollars more | A price has gone up.
          - the soup is now made with coconut milk instead of cream | A recipe has changed.
          - we're offering a lemon tart for the first time | A dessert has been added.
          - it's now printed in French and Spanish too | It has been translated.
      next:
        columns: [said, option]
        rows:
          - put the plates, glasses and napkins out in the dining room | Set the tables
          - go and put on the new shirts and aprons | Change into uniforms
          - come to the kitchen and try tonight's specials | Taste some food
          - carry in the crates that the supplier has just left | Bring in a delivery
          - write down which days you can work next month | Give their availability
    script: |
      M: All right, everyone, gather round. We open in half an hour, and it's going to be a busy night. On top of our regular reservations, we're expecting {{party.said}} at eight o'clock. They'll be in the private room upstairs, and I've asked Maya and Chris to look after them. That means the rest of you will have a few more customers than usual, so help each other out. There's also one thing to remember about the menu: {{menu.said}}. Any questions? No? Good. Then right now, I need you all to {{next.said}}.
    questions:
      - stem: Who is expected at eight o'clock?
        correct: '{{party.option}}'
        distractorsFrom: party.option
        explanation: On attend **« {{party.said}} »**, c’est-à-dire « {{party.option}} », pas « {{distractors[0]}} ».
      - stem: What does the speaker say about the menu?
        correct: '{{menu.option}}'
        distractorsFrom: menu.option
        explanation: Il signale **« {{menu.said}} »**, donc « {{menu.option}} » Il ne dit pas « {{distractors[0]}} »
      - stem: What will the listeners most likely do next?
        correct: '{{next.option}}'
        distractorsFrom: next.option
        explanation: Après « right now », **« {{next.said}} »** équivaut à « {{next.option}} », et non à « {{distractors[0]}} ».
  - id: p4-office-relocation
    variantCount: 20
    intro: excerpt from a meeting
    parameters:
      reason:
        columns: [said, option]
        rows:
          - we've hired so many people that there's nowhere left to sit | To gain more space
          - our landlord has doubled what we pay each month | To save on rent
          - most of the firms we serve are on the other side of town | To be closer to clients
          - so many of you spend over an hour getting here | To shorten commutes
          - we want our three separate sites under one roof | To bring teams together
      amenity:
        columns: [said, option]
        rows:
          - a canteen serving hot lunches | A cafeteria
          - a room full of weights and rowing machines | A fitness center
          - a nursery for employees' little ones | A day care facility
          - a terrace full of plants on the very top | A rooftop garden
          - three underground levels for your cars | A parking garage
      task:
        columns: [said, option]
        rows:
          - shred any paperwork that you no longer need | Destroy old documents
          - write your name on your chair and your monitor | Label their equipment
          - pick the desk you'd like from the floor plan | Choose a workspace
          - have your picture taken for your new entry badge | Get photographed
          - let your suppliers know where to find us | Share a new address
    script: |
      W: Thanks for coming, everyone. I can finally confirm what many of you have already guessed. We're moving to a new office in September. It wasn't an easy decision, but {{reason.said}}. I visited the building on Garnet Street yesterday, and I think you're going to love it. For one thing, it has {{amenity.said}}, which is something you've been requesting for years. Professional movers will handle all the heavy lifting over a weekend, so there shouldn't be much disruption. For now, all I ask is that by the end of this month, you {{task.said}}.
    questions:
      - stem: Why is the company moving?
        correct: '{{reason.option}}'
        distractorsFrom: reason.option
        explanation: Du constat **« {{reason.said}} »**, tu déduis le but « {{reason.option}} ». Rien n’appuie « {{distractors[0]}} ».
      - stem: What does the new building have?
        correct: '{{amenity.option}}'
        distractorsFrom: amenity.option
        explanation: La description **« {{amenity.said}} »** désigne « {{amenity.option}} », pas « {{distractors[0]}} ».
      - stem: What should the listeners do this month?
        correct: '{{task.option}}'
        distractorsFrom: task.option
        explanation: La seule consigne, **« {{task.said}} »**, revient à « {{task.option}} », et non à « {{distractors[0]}} ».
  - id: p4-budget-cut-meeting
    variantCount: 20
    intro: excerpt from a meeting
    parameters:
      cause:
        columns: [said, option]
        rows:
          - our biggest customer took its business elsewhere | A client was lost.
          - the steel and copper we buy have shot up in price | Material costs rose.
          - we had to take back thousands of faulty heaters | A product was recalled.
          - a fire kept our main plant shut for a month | A factory was closed.
          - a new rival has been selling at half our price | Competition increased.
      cut:
        columns: [said, option]
        rows:
          - we'll see clients by video instead of flying out to them | Reducing travel
          - we won't take on anyone new until next year | Freezing recruitment
          - we'll stop running commercials on television | Cutting advertising
          - we'll let another firm use our empty top floor, for a fee | Renting out space
          - we won't be holding the year-end party | Canceling a celebration
      meaning:
        columns: [said, option]
        rows:
          - Some of you are afraid that the company won't survive | To calm fears of a closure
          - You may wonder why I've asked Grace to lead this effort | To justify a choice of leader
          - The board wanted to bring in consultants, but I said no | To explain why help is not needed
          - The newspaper called this our first downturn, which is wrong | To correct a published claim
          - Frankly, we should have spotted the warning signs sooner | To criticize a slow reaction
    script: |
      M2: Let's move on to the third-quarter results. I won't pretend they're good. Profits were down twelve percent, largely because {{cause.said}}. The management team spent most of last week looking for ways to save money without harming the quality of our work, and we've agreed on a first step. Starting immediately, {{cut.said}}. Grace from finance, who has been with us for twenty years, will keep track of the savings and report back each month. And let me add one thing. {{meaning.said}}. We've been through this before. Now, let's look at the figures in detail.
    questions:
      - stem: Why did profits fall?
        correct: '{{cause.option}}'
        distractorsFrom: cause.option
        explanation: La cause, **« {{cause.said}} »**, se résume par « {{cause.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What step has management agreed on?
        correct: '{{cut.option}}'
        distractorsFrom: cut.option
        explanation: La mesure, **« {{cut.said}} »**, revient à « {{cut.option}} », pas à « {{distractors[0]}} ».
      - stem: Why does the speaker say, "We've been through this before"?
        correct: '{{meaning.option}}'
        distractorsFrom: meaning.option
        explanation: La phrase répond à **« {{meaning.said}} »**. L’intention est donc « {{meaning.option}} », et non « {{distractors[0]}} ».
        difficulty: 3
  - id: p4-focus-group-findings
    variantCount: 20
    intro: excerpt from a meeting
    parameters:
      testers:
        columns: [said, option]
        rows:
          - boys and girls aged fourteen to seventeen | Teenagers
          - people who have finished their working lives | Retirees
          - people who play sports for a living | Professional athletes
          - mothers and fathers of small children | Parents
          - men and women who cook in top restaurants | Chefs
      complaint:
        columns: [said, option]
        rows:
          - they found it much too sugary | Its sweetness
          - they had real trouble getting the wrapper open | Its packaging
          - they said three dollars was more than they'd pay | Its price
          - they finished it in two bites and wanted more | Its size
          - they couldn't remember or pronounce what it's called | Its name
      next:
        columns: [said, option]
        rows:
          - play you a few clips from the session | Show a video
          - pass a box around so that you can try it yourselves | Distribute samples
          - split you into teams of four to come up with ideas | Form small groups
          - hand over to Kenji, who has just joined us from the lab | Introduce a colleague
          - go through the dates for each stage of the launch | Review a timeline
    script: |
      W: As you know, our new cereal bar is due in stores next spring. Last week, we invited a group of {{testers.said}} to try it and give us their honest opinions. Most of what we heard was encouraging. In fact, three quarters of them said that they preferred it to the leading brand. But one criticism came up again and again: {{complaint.said}}. Fortunately, we still have time to do something about that before production begins. That's what I want to concentrate on today. To get us started, I'm going to {{next.said}}.
    questions:
      - stem: Who tested the product?
        correct: '{{testers.option}}'
        distractorsFrom: testers.option
        explanation: Le panel, **« {{testers.said}} »**, se compose de « {{testers.option}} », pas de « {{distractors[0]}} ».
        difficulty: 1
      - stem: What did the testers dislike about the product?
        correct: '{{complaint.option}}'
        distractorsFrom: complaint.option
        explanation: La critique **« {{complaint.said}} »** vise « {{complaint.option}} », et non « {{distractors[0]}} ».
      - stem: What will the speaker do next?
        correct: '{{next.option}}'
        distractorsFrom: next.option
        explanation: Elle va **« {{next.said}} »**, soit « {{next.option}} ». Elle n’annonce pas « {{distractors[0]}} ».
  - id: p4-new-policy-trial
    variantCount: 20
    intro: excerpt from a meeting
    parameters:
      policy:
        columns: [said, option]
        rows:
          - you can start your day any time between seven and ten | Flexible hours
          - you can come to work in jeans and sneakers | A casual dress code
          - you can bring your dog along with you | Pets in the workplace
          - you can do your job from home twice a week | Remote work
          - you can spend one paid day a month helping a charity | Volunteer leave
      origin:
        columns: [said, option]
        rows:
          - one of our summer trainees proposed it | From an intern
          - I read about it in a business monthly | From a magazine
          - our colleagues in Oslo have done it for years | From another branch
          - the outside expert we hired recommended it | From a consultant
          - I heard a talk about it at a convention in May | From a conference
      condition:
        columns: [said, option]
        rows:
          - get your direct supervisor to agree | Obtain approval
          - have been with us for at least twelve months | Complete a year of service
          - come to a short briefing on Monday | Attend an information session
          - put your name at the bottom of the written rules | Sign an agreement
          - write up how it's going every Friday | Submit weekly reports
    script: |
      M: Before we finish, I have some news that I think will be popular. We're always looking for ways to make this a better place to work, so beginning next month, {{policy.said}}. I wish I could say that I thought of it myself, but actually, {{origin.said}}. We're going to try it for six months, and if productivity stays where it is, we'll make the change permanent. Taking part is entirely up to you. There is one condition, though. To be eligible, you'll need to {{condition.said}}. I'll put all of this in a memo this afternoon.
    questions:
      - stem: What is the company introducing?
        correct: '{{policy.option}}'
        distractorsFrom: policy.option
        explanation: La nouveauté, **« {{policy.said}} »**, s’appelle « {{policy.option}} », pas « {{distractors[0]}} ».
      - stem: Where did the idea come from?
        correct: '{{origin.option}}'
        distractorsFrom: origin.option
        explanation: Il avoue **« {{origin.said}} »**, donc « {{origin.option}} », et non « {{distractors[0]}} ».
      - stem: What must employees do to participate?
        correct: '{{condition.option}}'
        distractorsFrom: condition.option
        explanation: La condition, **« {{condition.said}} »**, revient à « {{condition.option}} ». Il n’exige pas « {{distractors[0]}} ».
  - id: p4-printer-vendor-choice
    variantCount: 20
    intro: excerpt from a meeting and product list
    parameters:
      trouble:
        columns: [said, option]
        rows:
          - sheets get stuck inside it several times a day | It jams frequently.
          - it's so loud that people nearby can't use the phone | It makes too much noise.
          - it takes ten minutes to produce a short report | It works too slowly.
          - everything comes out faded and streaky | Its print quality is poor.
          - it uses more power than the rest of the floor combined | It wastes energy.
      model:
        columns: [said, option]
        rows:
          - one year | Axion 100
          - two years | Brio Plus
          - three years | Corda Pro
          - four years | Delmar X
          - five years | Evora Max
      disposal:
        columns: [said, option]
        rows:
          - we'll give it to the elementary school down the road | It will be donated.
          - we'll list it online and see what we can get for it | It will be sold.
          - a firm will break it down and recover the materials | It will be recycled.
          - we'll keep it in the basement in case of emergency | It will be put in storage.
          - the leasing company that owns it is taking it back | It will be returned.
    passage: |
      | Model | Warranty |
      | --- | --- |
      | Axion 100 | 1 year |
      | Brio Plus | 2 years |
      | Corda Pro | 3 years |
      | Delmar X | 4 years |
      | Evora Max | 5 years |
    script: |
      M2: Now, a quick update on office equipment. I know that you're all fed up with the printer on the third floor, since {{trouble.said}}. Well, I'm happy to say that we've been given the money to replace it. The handout in front of you shows the five models that I considered. I tried each of them at the dealer's showroom, and after weighing price against performance, I've ordered the one that's guaranteed for {{model.said}}. It should be installed and ready to use by the middle of next week. As for the old machine, {{disposal.said}}.
    questions:
      - stem: What is wrong with the current printer?
        correct: '{{trouble.option}}'
        distractorsFrom: trouble.option
        explanation: Le défaut, **« {{trouble.said}} »**, se reformule en « {{trouble.option}} » Il ne dit pas « {{distractors[0]}} »
      - stem: Look at the graphic. Which model did the speaker order?
        correct: '{{model.option}}'
        distractorsFrom: model.option
        explanation: Tu entends **« guaranteed for {{model.said}} »**, et la colonne « Warranty » donne {{model.option}}. {{distractors[0]}} a une autre garantie.
      - stem: What will happen to the old printer?
        correct: '{{disposal.option}}'
        distractorsFrom: disposal.option
        explanation: Il conclut par **« {{disposal.said}} »**, donc « {{disposal.option}} » Rien n’annonce « {{distractors[0]}} »
  - id: p4-new-account-won
    variantCount: 20
    intro: excerpt from a meeting
    parameters:
      firm:
        columns: [said, option]
        rows:
          - create their television commercials and billboards | An advertising agency
          - draw up the plans for their new headquarters | An architecture firm
          - find and screen candidates for all their vacancies | A recruitment agency
          - carry their goods from the port to their stores | A freight company
          - represent them in court and review their contracts | A law firm
      reason:
        columns: [said, option]
        rows:
          - our bid came in well under everyone else's | It offered the lowest price.
          - we promised to get started a month before anyone else could | It could begin the soonest.
          - one of our current customers spoke highly of us | It was recommended.
          - our office is only five minutes from theirs | It is located nearby.
          - we have teams in twelve different countries | It operates internationally.
      consequence:
        columns: [said, option]
        rows:
          - we'll be bringing six more people on board | New staff will be hired.
          - everyone will find something extra in their paycheck | Bonuses will be paid.
          - we'll all need to put in some longer days | Overtime will be required.
          - their executives will be coming to look around | Some clients will visit.
          - I'm taking the whole team out for dinner | A celebration will be held.
    script: |
      W: Good morning, all. I called this meeting because I didn't want you to hear the news from anyone else. Late yesterday, the Halden Group phoned to say that they've chosen us to {{firm.said}}. It's the largest contract we've ever signed, and we beat four much bigger competitors to get it. When I asked what had made the difference, they told me it was that {{reason.said}}. I'm grateful to everyone who worked on the proposal. This does mean that next month, {{consequence.said}}. I'll have more details for you by Friday.
    questions:
      - stem: What type of business do the listeners most likely work for?
        correct: '{{firm.option}}'
        distractorsFrom: firm.option
        explanation: Ils ont été choisis pour **« {{firm.said}} »**, le métier de « {{firm.option}} », pas de « {{distractors[0]}} ».
      - stem: Why was the speaker's company selected?
        correct: '{{reason.option}}'
        distractorsFrom: reason.option
        explanation: Ce qui a fait la différence, **« {{reason.said}} »**, devient « {{reason.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What will happen next month?
        correct: '{{consequence.option}}'
        distractorsFrom: consequence.option
        explanation: Le mois prochain, **« {{consequence.said}} »**, soit « {{consequence.option}} » Elle n’annonce pas « {{distractors[0]}} »
  - id: p4-website-redesign-meeting
    variantCount: 20
    intro: excerpt from a meeting
    parameters:
      finding:
        columns: [said, option]
        rows:
          - each page takes nearly ten seconds to appear | The site loads slowly.
          - they only learn about the delivery charge at the last step | A fee is unexpected.
          - they're forced to create an account before they can pay | Registration is required.
          - so many of the things they want are sold out | Stock is often unavailable.
          - the pictures are too dark to show what they're buying | The images are poor.
      helper:
        columns: [said, option]
        rows:
          - Hannah, who teaches e-commerce at the university | A professor
          - Hannah, who ran this company until she retired | A former executive
          - Hannah, who has been shopping with us for ten years | A longtime customer
          - Hannah, who covers online retail for a national newspaper | A journalist
          - Hannah, who has put a lot of her own money into our firm | An investor
      deadline:
        columns: [said, option]
        rows:
          - people start buying their year-end presents | Holiday shopping will begin.
          - our new commercials go on the air | An advertising campaign will start.
          - the directors get together to review our progress | The board will meet.
          - our line of winter coats goes on sale | Some products will be released.
          - we exhibit at the retail expo in Berlin | A trade show will take place.
    script: |
      M: Let's talk about our online store. The number of visitors has never been higher, and yet six out of ten leave without buying anything. We've spent the past month finding out why, and the main reason turns out to be that {{finding.said}}. That's costing us thousands of dollars every week. To get a fresh point of view, I've invited {{helper.said}}, to join our meeting on Thursday. Please come with your own ideas as well. Whatever solution we choose, it has to be in place by November first, because that's when {{deadline.said}}.
    questions:
      - stem: Why do many visitors leave the website?
        correct: '{{finding.option}}'
        distractorsFrom: finding.option
        explanation: La raison principale, **« {{finding.said}} »**, se résume par « {{finding.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: Who will attend a meeting on Thursday?
        correct: '{{helper.option}}'
        distractorsFrom: helper.option
        explanation: L’invitée est **« {{helper.said}} »**, donc « {{helper.option}} », pas « {{distractors[0]}} ».
      - stem: What will happen on November 1?
        correct: '{{deadline.option}}'
        distractorsFrom: deadline.option
        explanation: À cette date, **« {{deadline.said}} »**, soit « {{deadline.option}} » Rien n’annonce « {{distractors[0]}} »
  - id: p4-picnic-committee
    variantCount: 20
    intro: excerpt from a meeting
    parameters:
      venue:
        columns: [said, option]
        rows:
          - the park we normally use has tripled its fee | It has become too expensive.
          - another group reserved our usual park before we did | It is already booked.
          - our usual park can't hold all the people we now employ | It is too small.
          - our usual park is shut while its lawns are replanted | It is temporarily closed.
          - people said our usual park takes too long to get to | It is too far away.
      activity:
        columns: [said, option]
        rows:
          - the departments will face each other at volleyball | A sports tournament
          - anyone who can sing, juggle or tell jokes can take the stage | A talent show
          - teams will follow clues to find a hidden prize | A treasure hunt
          - we'll vote on who makes the best barbecue sauce | A cooking contest
          - we'll all take a cruise around the lake | A boat ride
      volunteer:
        columns: [said, option]
        rows:
          - make the card that we'll send out to all the staff | Design an invitation
          - call a few bus companies about getting everyone there | Arrange transportation
          - bring a camera and capture the day | Take photographs
          - stay behind afterward and pick up the litter | Help with cleaning
          - ask local shops to give us things for the raffle | Collect donations
    script: |
      W: Welcome to the first planning meeting for this year's company picnic. The biggest change is the location. We'll be going to Miller's Lake this time, because {{venue.said}}. I drove out there on Sunday, and it's a lovely spot with lots of shade. We're also adding something new to the program. After lunch, {{activity.said}}. I think that'll be a good way for people to get to know each other. Most of the jobs have already been assigned, but I still need someone to {{volunteer.said}}. If you're willing, please see me before you leave.
    questions:
      - stem: Why will the usual location not be used?
        correct: '{{venue.option}}'
        distractorsFrom: venue.option
        explanation: Elle explique **« {{venue.said}} »**, autrement dit « {{venue.option}} » Elle ne dit pas « {{distractors[0]}} »
      - stem: What will be new at this year's event?
        correct: '{{activity.option}}'
        distractorsFrom: activity.option
        explanation: Après le déjeuner, **« {{activity.said}} »**. C’est « {{activity.option}} », pas « {{distractors[0]}} ».
      - stem: What does the speaker need a volunteer to do?
        correct: '{{volunteer.option}}'
        distractorsFrom: volunteer.option
        explanation: Il manque quelqu’un pour **« {{volunteer.said}} »**, soit « {{volunteer.option}} », et non « {{distractors[0]}} ».
