exam: TOEIC
part: '7'
templates:
  - id: p7-hotel-complaint
    variantCount: 20
    parameters:
      purpose:
        columns: [said, option]
        rows:
          - give a talk at a medical congress | To speak at a conference
          - see my niece get married | To attend a wedding
          - look at apartments before moving here | To search for housing
          - be interviewed for a post at the university | To pursue a job opportunity
          - run in the city marathon | To take part in a race
      problem:
        columns: [said, option]
        rows:
          - the radiator in my room stayed cold | The heating did not work.
          - music from the bar below kept me awake | Her room was noisy.
          - I could never get online from my room | Internet access was unavailable.
          - water dripped constantly from my bathroom ceiling | There was a leak.
          - my room smelled strongly of fresh paint | There was an unpleasant odor.
      request:
        columns: [said, option]
        rows:
          - return the cost of one of the three nights | Give a partial refund
          - have the person in charge telephone me | Arrange a call from a manager
          - put me in a suite next time at the standard rate | Upgrade a future stay
          - add some points to my frequent guest account | Credit her loyalty account
          - tell me in writing why nothing was done | Send an explanation
    passage: |
      **To:** Guest Relations, Bellmare Hotel
      **From:** Anika Rao
      **Subject:** My recent stay

      Dear Sir or Madam,

      I stayed at your hotel from March 8 to 11, when I was in town to {{purpose.said}}. I have been your guest several times before and have often recommended you to others, so I am sorry to be writing with a complaint.

      The restaurant was as good as ever, and the staff were polite. However, {{problem.said}}. I mentioned this at the front desk on the first morning and was told that someone would look into it, but nothing had changed by the time I checked out. As the hotel was full, I could not be given another room.

      I understand that such things happen, and I do not wish to take my business elsewhere. I would simply ask you to {{request.said}}. My booking number was 48213.

      Sincerely,
      Anika Rao
    questions:
      - stem: Why was Ms. Rao in town?
        correct: '{{purpose.option}}'
        distractors:
          - To review a restaurant
        distractorsFrom: purpose.option
        explanation: Le texte dit **« {{purpose.said}} »**, ce que « {{purpose.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What problem does Ms. Rao describe?
        correct: '{{problem.option}}'
        distractors:
          - The staff were not polite.
        distractorsFrom: problem.option
        explanation: Le texte dit **« {{problem.said}} »**, ce que « {{problem.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What does Ms. Rao ask the hotel to do?
        correct: '{{request.option}}'
        distractors:
          - Cancel a booking
        distractorsFrom: request.option
        explanation: Le texte dit **« {{request.said}} »**, ce que « {{request.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-job-posting
    variantCount: 20
    parameters:
      business:
        columns: [said, option]
        rows:
          - designing schools, hospitals, and homes | An architecture firm
          - moving freight by road and sea | A shipping company
          - bringing out cookbooks and travel guides | A publisher
          - helping people to buy and sell their houses | A real estate agency
          - creating commercials and poster campaigns | An advertising agency
      requirement:
        columns: [said, option]
        rows:
          - speak both English and Spanish fluently | Ability in two languages
          - have spent at least three years in a similar job | Relevant experience
          - are legally allowed to drive | A driver's license
          - can work two Saturdays a month | Weekend availability
          - can supply letters from two former employers | Professional references
      benefit:
        columns: [said, option]
        rows:
          - we pay for evening classes at the local college | Help with tuition
          - a hot meal is served at noon every day at our expense | Free lunches
          - staff choose when to start and end their day | Flexible hours
          - there is a nursery for young children in our building | On-site child care
          - everyone receives a share of the profits in December | A yearly bonus
    passage: |
      **Office coordinator wanted**

      Tessaro Group has been {{business.said}} for more than twenty years. Following a period of rapid growth, we are looking for a full-time coordinator to join our head office in Portland.

      The coordinator will answer calls, keep the team's calendar, order supplies, and prepare simple reports for the managing director. Applicants should be well organized and comfortable with standard office software. A university degree is welcome but not essential. We will, however, consider only candidates who {{requirement.said}}.

      We offer a competitive salary, health insurance, and twenty days of paid vacation. In addition, {{benefit.said}}.

      To apply, send your résumé and a short cover letter through our Web site by September 15. Interviews will be held during the last week of September, and the successful candidate will be expected to start in mid-October. No telephone calls, please.
    questions:
      - stem: What kind of company is Tessaro Group?
        correct: '{{business.option}}'
        distractors:
          - An office software developer
        distractorsFrom: business.option
        explanation: Le texte dit **« {{business.said}} »**, ce que « {{business.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What is required of applicants?
        correct: '{{requirement.option}}'
        distractors:
          - A university degree
        distractorsFrom: requirement.option
        explanation: Le texte dit **« {{requirement.said}} »**, ce que « {{requirement.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What does the company offer its employees?
        correct: '{{benefit.option}}'
        distractors:
          - Free telephone calls
        distractorsFrom: benefit.option
        explanation: Le texte dit **« {{benefit.said}} »**, ce que « {{benefit.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-supplier-price-letter
    variantCount: 20
    parameters:
      cause:
        columns: [said, option]
        rows:
          - the wood pulp that we use has become far more expensive | Raw materials cost more.
          - our landlord has doubled what we pay for our warehouse | Rent has increased.
          - diesel for our trucks has risen sharply in price | Fuel costs more.
          - we have had to pay our workers more to keep them | Wages have increased.
          - the state has put a new levy on every sale of disposable packaging | A tax has been introduced.
      condition:
        columns: [said, option]
        rows:
          - commit to staying with us for two more years | By signing a long-term contract
          - buy at least fifty cases at a time | By ordering in bulk
          - collect your goods from our depot yourself | By picking up her orders
          - settle each invoice before the goods are shipped | By paying in advance
          - introduce another business to us | By referring a customer
      enclosure:
        columns: [said, option]
        rows:
          - a few of our new compostable lids to try | Product samples
          - a booklet showing our full range for next year | A catalog
          - a list of the days our trucks will be in your area | A delivery schedule
          - a summary of everything you bought this year | A purchase history
          - a pass for the Food Service Expo in February | A ticket to an event
    passage: |
      Orchard Lane Paper Goods
      November 3

      Dear Ms. Fontaine,

      Thank you for buying your cups, napkins, and takeout boxes from us over the past six years. We have kept our prices unchanged for the last three of those years. Unfortunately, {{cause.said}}, and we can no longer absorb the extra cost. From January 1, our prices will rise by an average of four percent.

      Because you are one of our longest-standing customers, we would like to soften the effect. You can keep this year's prices until the end of June if you {{condition.said}}. Your sales representative, Neil Ashby, will call next week to answer any questions.

      In the meantime, I have enclosed {{enclosure.said}}, which I hope you will find useful. We value your business and look forward to supplying your cafés for many years to come.

      Sincerely,
      Grace Okonkwo, Sales Director
    questions:
      - stem: Why are prices going up?
        correct: '{{cause.option}}'
        distractors:
          - Sales have been falling.
        distractorsFrom: cause.option
        explanation: Le texte dit **« {{cause.said}} »**, ce que « {{cause.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: How can Ms. Fontaine delay the increase?
        correct: '{{condition.option}}'
        distractors:
          - By calling a director
        distractorsFrom: condition.option
        explanation: Le texte dit **« {{condition.said}} »**, ce que « {{condition.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What is included with the letter?
        correct: '{{enclosure.option}}'
        distractors:
          - A map of local cafés
        distractorsFrom: enclosure.option
        explanation: Le texte dit **« {{enclosure.said}} »**, ce que « {{enclosure.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-cover-letter
    variantCount: 20
    parameters:
      source:
        columns: [said, option]
        rows:
          - from a man I used to work with | From a former colleague
          - at your stand at last week's recruitment day | At a job fair
          - from a notice in Sunday's Lakeside Courier | From a newspaper
          - while browsing the careers page on your site | On the company's Web site
          - from a poster in the window of the future store | From a sign at the location
      achievement:
        columns: [said, option]
        rows:
          - set up our shop's first Internet ordering service | Launching online sales
          - written the course that all our new hires now take | Creating a training program
          - cut our electricity bill by a third | Reducing energy costs
          - been named Retail Employee of the Year | Winning an award
          - halved the number of staff who leave each year | Improving employee retention
      absence:
        columns: [said, option]
        rows:
          - sitting the final tests for my business diploma | She will be taking exams.
          - packing up and settling into a new apartment | She will be moving.
          - staying with my grandparents in Italy | She will be visiting relatives.
          - filling in for my manager while she is away | She will be replacing her supervisor.
          - helping, unpaid, at a children's camp | She will be volunteering.
    passage: |
      **To:** Daniel Voss, Kestrel Outdoor
      **From:** Lucia Benedetti
      **Subject:** Store manager position

      Dear Mr. Voss,

      I would like to apply for the post of manager at your new Lakeside store, which I learned about {{source.said}}. As a keen hiker, I have been using your products for years.

      For the past five years, I have been assistant manager at a large sporting goods shop, where I supervise a team of fourteen. My duties include planning schedules, dealing with suppliers, and handling customer complaints. I am proudest of having {{achievement.said}}. I am happy in my job, but I now feel ready to run a store of my own.

      My résumé is attached. I would be glad to meet you at any time except the week of June 12, when I will be {{absence.said}}. I could start work one month after receiving an offer.

      Sincerely,
      Lucia Benedetti
    questions:
      - stem: How did Ms. Benedetti learn about the position?
        correct: '{{source.option}}'
        distractors:
          - From a hiking guide
        distractorsFrom: source.option
        explanation: Le texte dit **« {{source.said}} »**, ce que « {{source.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What accomplishment does Ms. Benedetti mention?
        correct: '{{achievement.option}}'
        distractors:
          - Running her own store
        distractorsFrom: achievement.option
        explanation: Le texte dit **« {{achievement.said}} »**, ce que « {{achievement.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Why is Ms. Benedetti unavailable in the week of June 12?
        correct: '{{absence.option}}'
        distractors:
          - She will be meeting suppliers.
        distractorsFrom: absence.option
        explanation: Le texte dit **« {{absence.said}} »**, ce que « {{absence.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-restaurant-review
    variantCount: 20
    parameters:
      career:
        columns: [said, option]
        rows:
          - cooking for passengers on ocean liners | He worked on ships.
          - giving classes at a culinary school | He was an instructor.
          - presenting a food show on Channel 6 | He hosted a television program.
          - growing organic vegetables on his own land | He was a farmer.
          - preparing tax returns for small firms | He was an accountant.
      highlight:
        columns: [said, option]
        rows:
          - the warm chocolate tart that ended my dinner | A dessert
          - the sight of the harbor from the back windows | The view
          - the grilled trout with almonds | A fish dish
          - the guitarist who played softly all evening | The live music
          - the crusty loaves that come straight from the oven | The bread
      complaint:
        columns: [said, option]
        rows:
          - I had to shout to be heard across the table | The noise level
          - forty minutes passed before my first course came | The slow service
          - there is almost nothing for people who avoid meat | The lack of vegetarian options
          - the bill was far steeper than I had expected | The high prices
          - the room is so dark that I could barely read the menu | The poor lighting
    passage: |
      **A welcome arrival on Fulton Street**

      The Copper Pear, which opened last month, is the first restaurant of chef Mateo Ibarra, who spent the previous ten years {{career.said}}. It is a small place, with just twelve tables and an open kitchen, and it is already attracting attention.

      I visited twice, once for lunch and once for dinner. The menu is short and changes every week. Everything I tasted was well prepared, but what I will remember longest is {{highlight.said}}. The servers were friendly and knew the dishes well.

      No new restaurant is perfect, and I do have one complaint: {{complaint.said}}. Mr. Ibarra tells me that he is aware of the issue and hopes to address it before the summer.

      The Copper Pear is open from Tuesday to Saturday. I will certainly be going back, and next time I will bring friends.

      — Harriet Cole
    questions:
      - stem: What did Mr. Ibarra do before opening the restaurant?
        correct: '{{career.option}}'
        distractors:
          - He ran a kitchen supply store.
        distractorsFrom: career.option
        explanation: Le texte dit **« {{career.said}} »**, ce que « {{career.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What impressed Ms. Cole most?
        correct: '{{highlight.option}}'
        distractors:
          - The size of the tables
        distractorsFrom: highlight.option
        explanation: Le texte dit **« {{highlight.said}} »**, ce que « {{highlight.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What does Ms. Cole criticize?
        correct: '{{complaint.option}}'
        distractors:
          - The friendliness of the servers
        distractorsFrom: complaint.option
        explanation: Le texte dit **« {{complaint.said}} »**, ce que « {{complaint.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-project-update
    variantCount: 20
    parameters:
      delay:
        columns: [said, option]
        rows:
          - it rained heavily for most of May | Bad weather
          - the steel beams reached us much later than promised | A late delivery
          - the city was slow to give us permission to dig | A wait for a permit
          - the contractor could not find enough electricians | A labor shortage
          - the site's only crane was out of action for days | An equipment failure
      saving:
        columns: [said, option]
        rows:
          - buying secondhand shelving | By purchasing used fixtures
          - making the office area a third smaller | By reducing the size of a space
          - having our own engineers draw up the plans | By doing design work internally
          - persuading the concrete supplier to lower its price | By negotiating a discount
          - dropping the fountain and gardens from the plans | By canceling some landscaping
      action:
        columns: [said, option]
        rows:
          - vote on what the center should be called | Choose a name
          - tell me which day you could come and see the site | Give their availability for a visit
          - read and sign the revised insurance agreement | Approve a document
          - rank the three finalists for the job of center manager | Evaluate some candidates
          - suggest people to invite to the opening | Propose some guests
    passage: |
      **To:** Board of directors
      **From:** Yusuf Demir
      **Subject:** Progress at the Eastgate site

      Dear all,

      Here is my monthly report on the construction of our new distribution center. The walls and roof are now complete, and work has started on the interior. We are, however, about three weeks behind schedule because {{delay.said}}. The contractor believes that some of this time can be made up, and we still plan to open in the fall.

      The financial news is better. We have spent about $90,000 less than forecast, mainly by {{saving.said}}. I suggest that we keep this money in reserve until the building is finished.

      I need one thing from you before our next meeting on July 20: please {{action.said}}. My assistant will send you the details this afternoon. As always, feel free to call me if you have any concerns.

      Yusuf Demir, Operations Director
    questions:
      - stem: What caused the delay?
        correct: '{{delay.option}}'
        distractors:
          - A problem with the roof
        distractorsFrom: delay.option
        explanation: Le texte dit **« {{delay.said}} »**, ce que « {{delay.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: How has the company saved money?
        correct: '{{saving.option}}'
        distractors:
          - By opening in the fall
        distractorsFrom: saving.option
        explanation: Le texte dit **« {{saving.said}} »**, ce que « {{saving.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What are the directors asked to do?
        correct: '{{action.option}}'
        distractors:
          - Hire an assistant
        distractorsFrom: action.option
        explanation: Le texte dit **« {{action.said}} »**, ce que « {{action.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-library-workshop-page
    variantCount: 20
    parameters:
      topic:
        columns: [said, option]
        rows:
          - keep track of the money coming in and going out | Bookkeeping
          - attract customers through online networks | Social media marketing
          - find and choose your first employees | Recruitment
          - sell your goods in other countries | Exporting
          - persuade banks and investors to back you | Obtaining funding
      speaker:
        columns: [said, option]
        rows:
          - teaches at Greyfield University | A professor
          - writes a weekly column for the Evening Post | A journalist
          - owns a chain of seven bakeries | A business owner
          - has advised companies on legal matters for twenty years | A lawyer
          - was elected to the town council last year | A local politician
      item:
        columns: [said, option]
        rows:
          - a laptop or a tablet | An electronic device
          - a one-page description of their company | A written summary
          - an example of something that they make or sell | A product sample
          - a recent picture of themselves | A photograph
          - a list of their three main rivals | The names of competitors
    passage: |
      **Small Business Evenings at Greyfield Library**

      Our popular series of free talks returns this fall. The first session, on Thursday, September 21, will show you how to {{topic.said}}. It is intended for people who have started a business in the last two years or who are thinking of doing so.

      Our speaker, Renata Kovacs, {{speaker.said}}. She is known for her clear, practical advice and will leave plenty of time for questions. The talk begins at 6:30 P.M. in the second-floor meeting room and lasts about ninety minutes.

      You do not need a library card to attend, but seating is limited to forty, so please register on this page. Participants should bring {{item.said}}, as it will be needed for an exercise in the second half of the evening. Tea and coffee will be provided.

      Future sessions will take place on the third Thursday of each month.
    questions:
      - stem: What is the subject of the first session?
        correct: '{{topic.option}}'
        distractors:
          - Using a library
        distractorsFrom: topic.option
        explanation: Le texte dit **« {{topic.said}} »**, ce que « {{topic.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Who is Ms. Kovacs?
        correct: '{{speaker.option}}'
        distractors:
          - A librarian
        distractorsFrom: speaker.option
        explanation: Le texte dit **« {{speaker.said}} »**, ce que « {{speaker.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What should participants bring?
        correct: '{{item.option}}'
        distractors:
          - A library card
        distractorsFrom: item.option
        explanation: Le texte dit **« {{item.said}} »**, ce que « {{item.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-airline-change
    variantCount: 20
    parameters:
      change:
        columns: [said, option]
        rows:
          - the plane will now take off at 6:10 P.M., three hours earlier than planned | The departure time
          - you will now land briefly in the Azores on the way | The number of stops
          - you will now sit in 22C rather than 14A | His seat assignment
          - the service will now be flown by our partner, Lusavia | The airline operating the flight
          - you will now leave from Terminal 3 rather than Terminal 1 | The place of departure
      gesture:
        columns: [said, option]
        rows:
          - permission to check a second suitcase at no cost | An extra baggage allowance
          - a pass for our private waiting area | Lounge access
          - $25 to spend at any airport restaurant | A meal voucher
          - the right to get on the plane ahead of other passengers | Priority boarding
          - 2,000 extra miles in your frequent flyer account | Loyalty points
      missing:
        columns: [said, option]
        rows:
          - we do not yet have your passport number | Enter travel document details
          - the last $80 of your fare is still due | Complete a payment
          - your first name appears to be misspelled | Correct an error
          - you have not told us whom to call in case of an accident | Name an emergency contact
          - you have not chosen between the chicken and the pasta | Select a dish
    passage: |
      **To:** Tobias Engel
      **From:** Meridale Air
      **Subject:** Change to booking QX47L

      Dear Mr. Engel,

      We are writing about your flight from Toronto to Lisbon on August 19. Please note that {{change.said}}. All other details of your booking remain the same, and your return flight on August 30 is not affected.

      If you are happy with this change, there is nothing that you need to do. If not, you may move to another flight free of charge up to seven days before you travel. To apologize for the inconvenience, we are giving you {{gesture.said}}.

      Finally, in checking your booking, we noticed that {{missing.said}}. Please take care of this under "My Trips" on our Web site before you come to the airport. Check-in opens twenty-four hours before departure.

      Thank you for flying with us.

      Meridale Air Customer Service
    questions:
      - stem: What has changed about Mr. Engel's trip?
        correct: '{{change.option}}'
        distractors:
          - The date of his return
        distractorsFrom: change.option
        explanation: Le texte dit **« {{change.said}} »**, ce que « {{change.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What does the airline offer Mr. Engel?
        correct: '{{gesture.option}}'
        distractors:
          - A free return flight
        distractorsFrom: gesture.option
        explanation: Le texte dit **« {{gesture.said}} »**, ce que « {{gesture.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What does Mr. Engel need to do online?
        correct: '{{missing.option}}'
        distractors:
          - Apologize to an agent
        distractorsFrom: missing.option
        explanation: Le texte dit **« {{missing.said}} »**, ce que « {{missing.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-award-press-release
    variantCount: 20
    parameters:
      reason:
        columns: [said, option]
        rows:
          - has cut the waste it sends to landfill to almost nothing | For its environmental record
          - takes on and trains twenty high school graduates every year | For developing young workers
          - now sells to customers in thirty countries | For its international success
          - has gone ten years without an accident | For its safety record
          - invented a tile that never becomes slippery | For an innovative product
      origin:
        columns: [said, option]
        rows:
          - in the garage of her own house | At home
          - in the art room of the college where she taught | At a school
          - in a barn among her uncle's wheat fields | On a farm
          - while she was living in Portugal | In a foreign country
          - in the back room of her parents' grocery | In a family shop
      use:
        columns: [said, option]
        rows:
          - buy a second kiln | On production equipment
          - take all her employees to the seaside for a day | On a staff outing
          - support the town's hospital | On a charitable gift
          - rebuild the company's online store | On a Web site
          - run commercials on regional radio | On advertising
    passage: |
      **FOR IMMEDIATE RELEASE**

      **Calloway Ceramics named Business of the Year**

      BRIDGETON (February 12) — Calloway Ceramics, a maker of floor and wall tiles, has received the Bridgeton Chamber of Commerce's highest honor. The judges, who considered more than sixty companies, said that they chose Calloway above all because it {{reason.said}}.

      The company was founded twenty-five years ago by Edith Calloway, who made her first tiles {{origin.said}}. It now employs 140 people and occupies a modern plant on the edge of town.

      "This award belongs to our whole team," Ms. Calloway said at Friday's ceremony. The honor comes with a check for $15,000, which she intends to use to {{use.said}}.

      Previous winners include Harlow Dairy and the Bridgeton Savings Bank. Nominations for next year's award will open in October and may be made by any resident of the town.
    questions:
      - stem: Why did the company win the award?
        correct: '{{reason.option}}'
        distractors:
          - For its modern plant
        distractorsFrom: reason.option
        explanation: Le texte dit **« {{reason.said}} »**, ce que « {{reason.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Where did Ms. Calloway begin making tiles?
        correct: '{{origin.option}}'
        distractors:
          - At a savings bank
        distractorsFrom: origin.option
        explanation: Le texte dit **« {{origin.said}} »**, ce que « {{origin.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: How will the prize money be spent?
        correct: '{{use.option}}'
        distractors:
          - On a nomination fee
        distractorsFrom: use.option
        explanation: Le texte dit **« {{use.said}} »**, ce que « {{use.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-coworking-welcome
    variantCount: 20
    parameters:
      desk:
        columns: [said, option]
        rows:
          - right beside a window | A spot with natural light
          - that can be raised so that you can work standing up | Adjustable furniture
          - with a drawer that locks | Secure storage
          - in the calmest corner of the floor | A quiet location
          - just a few steps from the elevator | A spot that is easy to reach
      arrival:
        columns: [said, option]
        rows:
          - take your picture for your entry card | She will be photographed.
          - collect your first month's fee | She will make a payment.
          - connect your laptop to our printers | Her computer will be set up.
          - have you put your name to the membership agreement | She will sign a contract.
          - give you a sticker for your car | She will get a parking permit.
      rule:
        columns: [said, option]
        rows:
          - have lunch at your desk | Eating in the work area
          - talk on your phone outside the booths | Making calls in shared spaces
          - bring dogs or other animals with you | Coming with pets
          - leave dirty cups in the sink | Leaving dishes unwashed
          - let anyone in without signing them in | Admitting unregistered guests
    passage: |
      **To:** Beatriz Lima
      **From:** The Foundry Workspace
      **Subject:** Welcome!

      Dear Ms. Lima,

      We are delighted that you will be joining us on Monday. Your plan gives you a desk on the third floor, unlimited Internet access, and five hours of meeting room use each month. As you asked, we have reserved a desk {{desk.said}}.

      When you arrive on your first day, please come to the reception area so that we can {{arrival.said}}. This takes only a few minutes, after which I will show you around the building and introduce you to your neighbors.

      We have very few rules, but there is one that our members feel strongly about: please do not {{rule.said}}. Everything else you need to know is in the member handbook, which is attached.

      We hope that you will enjoy working here.

      Callum Reid, Community Manager
    questions:
      - stem: What did Ms. Lima request?
        correct: '{{desk.option}}'
        distractors:
          - A larger meeting room
        distractorsFrom: desk.option
        explanation: Le texte dit **« {{desk.said}} »**, ce que « {{desk.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What will happen at the reception area on Monday?
        correct: '{{arrival.option}}'
        distractors:
          - A handbook will be written.
        distractorsFrom: arrival.option
        explanation: Le texte dit **« {{arrival.said}} »**, ce que « {{arrival.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What are members asked to avoid?
        correct: '{{rule.option}}'
        distractors:
          - Talking to their neighbors
        distractorsFrom: rule.option
        explanation: Le texte dit **« {{rule.said}} »**, ce que « {{rule.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
