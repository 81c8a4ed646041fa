exam: TOEIC
part: '7'
templates:
  - id: p7-set-language-school
    variantCount: 20
    parameters:
      difference:
        columns: [said, option]
        rows:
          - never put more than six people in a group | Its classes are small.
          - return your money if you are not satisfied | It offers a guarantee.
          - employ only teachers who have worked in business | Its instructors have corporate experience.
          - film every lesson so that you can watch it again | It records its classes.
          - let you try the first lesson without paying | It offers a free trial.
      job:
        columns: [said, option]
        rows:
          - a designer of bridges and tunnels | Engineering
          - a loan officer at a savings institution | Banking
          - a buyer for a chain of clothing stores | Fashion retail
          - the head of a hospital pharmacy | Health care
          - the manager of a seaside resort | Hospitality
      need:
        columns: [said, option, link]
        rows:
          - making and answering calls | Monday | Telephone skills
          - putting my findings into long, formal documents | Tuesday | Report writing
          - standing up and addressing an audience | Wednesday | Giving presentations
          - bargaining over prices and contract terms | Thursday | Negotiating
          - chatting informally at dinners and parties | Friday | Social conversation
      source:
        columns: [said, option]
        rows:
          - from someone in my office who studied with you | From a coworker
          - while listening to the morning show on City FM | From the radio
          - from a poster on the subway | From an advertisement in public transit
          - by reading comments from your students on the Web | From online reviews
          - from my sister, who lives near you | From a relative
      step:
        columns: [said, option]
        rows:
          - complete our thirty-minute level check online | Take a test
          - send us the first $100 of the fee | Pay a deposit
          - put your name to the attached terms and return them | Sign an agreement
          - e-mail us a scan of your passport | Provide identification
          - have a brief video chat with your teacher | Speak with an instructor
    passage: |
      **Lingua Nova: evening courses for professionals**

      Our ten-week courses start on January 15. Unlike other schools in the city, we {{difference.said}}. Each class meets once a week from 6:30 to 8:30 P.M.

      | Course | Day |
      | --- | --- |
      | Telephone skills | Monday |
      | Report writing | Tuesday |
      | Giving presentations | Wednesday |
      | Negotiating | Thursday |
      | Social conversation | Friday |

      ---

      **To:** Lingua Nova
      **From:** Paolo Greco

      Hello,

      I would like to enroll in one of your English courses. I work as {{job.said}}, and I use English more and more often. I manage well in most situations, but I have real difficulty {{need.said}}, so that is what I want to concentrate on. I heard about your school {{source.said}}. Could you tell me whether there are still places available, and what I should do next?

      Paolo Greco

      ---

      **To:** Paolo Greco
      **From:** Lingua Nova

      Dear Mr. Greco,

      Thank you for your message. You are in luck: there are two places left in the course that matches your needs, and I have reserved one of them in your name. The fee is $390, which includes all materials.

      To confirm your place, please {{step.said}} by January 8. After that date, I will have to offer it to someone else. Classes are held on the second floor of our building at 40 Garnet Street. On your first evening, please arrive ten minutes early so that we can show you to your room.

      Kind regards,
      Hannah Boyle, Admissions
    questions:
      - stem: How does Lingua Nova differ from other schools?
        correct: '{{difference.option}}'
        distractors:
          - It has branches in other cities.
        distractorsFrom: difference.option
        explanation: Le texte dit **« {{difference.said}} »**, ce que « {{difference.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What field does Mr. Greco work in?
        correct: '{{job.option}}'
        distractors:
          - Language teaching
        distractorsFrom: job.option
        explanation: Le texte dit **« {{job.said}} »**, ce que « {{job.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: On what day will Mr. Greco most likely attend class?
        correct: '{{need.option}}'
        distractorsFrom: need.option
        explanation: 'Croise l’e-mail et la brochure : sa difficulté, **« {{need.said}} »**, correspond au cours **« {{need.link}} »**. « {{distractors[0]}} » correspond à une autre ligne du document.'
        difficulty: 3
      - stem: How did Mr. Greco learn about the school?
        correct: '{{source.option}}'
        distractors:
          - From a course catalog
        distractorsFrom: source.option
        explanation: Le texte dit **« {{source.said}} »**, ce que « {{source.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What must Mr. Greco do by January 8?
        correct: '{{step.option}}'
        distractors:
          - Buy his materials
        distractorsFrom: step.option
        explanation: Le texte dit **« {{step.said}} »**, ce que « {{step.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-set-car-rental
    variantCount: 20
    parameters:
      included:
        columns: [said, option]
        rows:
          - a satellite guidance system | A navigation device
          - permission for a second person to take the wheel | An additional driver
          - as many kilometers as you care to drive | Unlimited distance
          - help day or night if you break down | Roadside assistance
          - a pass that covers all highway and bridge fees | Toll payments
      purpose:
        columns: [said, option]
        rows:
          - shoot a documentary | To make a film
          - look over a factory that my firm may purchase | To inspect a facility
          - see my old university classmates again | To attend a reunion
          - show my sculptures at a gallery | To exhibit artwork
          - teach a course for new nurses | To provide training
      need:
        columns: [said, option, link]
        rows:
          - it must be small enough to leave in the narrowest spots | $35 | Tight parking spaces
          - it must be fully electric | $48 | Driving without gasoline
          - it must cope with steep, unpaved tracks | $62 | Rough mountain roads
          - it must hold several very big crates | $70 | Moving large objects
          - it must seat me and seven companions | $85 | Up to nine people
      help:
        columns: [said, option]
        rows:
          - told me about a wonderful place to have dinner | Recommended a restaurant
          - ran after me with the phone that I had left behind | Returned a belonging
          - wheeled my heavy bags out to the lot | Helped with her luggage
          - showed me how to get around the roadwork | Suggested a route
          - took ten percent off when I mentioned my auto club | Applied a discount
      complaint:
        columns: [said, option]
        rows:
          - I stood in line for nearly an hour | The wait was long.
          - the drop-off area was almost impossible to find | The return location was unclear.
          - my card was billed twice by mistake | There was a payment error.
          - no cold air came out of the vents | The air conditioning was faulty.
          - nobody picked up when I phoned the office | Her call went unanswered.
    passage: |
      **Roadwise Rentals: Glenport Airport**

      All of our vehicles are less than two years old, and every rental comes with {{included.said}} at no extra charge.

      | Vehicle | Best for | Daily rate |
      | --- | --- | --- |
      | City | Tight parking spaces | $35 |
      | Volt | Driving without gasoline | $48 |
      | Trail | Rough mountain roads | $62 |
      | Cargo | Moving large objects | $70 |
      | Shuttle | Up to nine people | $85 |

      ---

      **To:** Roadwise Rentals
      **From:** Alice Denholm

      Hello,

      I will be in Glenport from October 3 to 6 to {{purpose.said}}, and I would like to rent a vehicle for the whole of my stay. My one requirement is that {{need.said}}. Please reserve whichever model you recommend for that. My flight lands at 10:20 A.M., and I will come straight to your desk. Could you send me a confirmation by e-mail?

      Alice Denholm

      ---

      **Customer review: four stars out of five**

      This was my first time using Roadwise, and on the whole I was pleased. They gave me exactly the kind of vehicle that I had asked for, and it was spotless. I was particularly grateful to the agent at the desk, who {{help.said}}.

      I am taking off one star because {{complaint.said}}. It was not enough to spoil my trip, but the company ought to do something about it. Even so, the rates were lower than any others that I found, and I expect to use Roadwise again when I return to Glenport in the spring.

      — Alice Denholm, October 9
    questions:
      - stem: What is included with every rental?
        correct: '{{included.option}}'
        distractors:
          - Airport parking
        distractorsFrom: included.option
        explanation: Le texte dit **« {{included.said}} »**, ce que « {{included.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Why did Ms. Denholm go to Glenport?
        correct: '{{purpose.option}}'
        distractors:
          - To buy a vehicle
        distractorsFrom: purpose.option
        explanation: Le texte dit **« {{purpose.said}} »**, ce que « {{purpose.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What is the listed daily rate of the vehicle that Ms. Denholm most likely rented?
        correct: '{{need.option}}'
        distractorsFrom: need.option
        explanation: 'Croise l’e-mail et le tarif : **« {{need.said}} »** correspond à **« {{need.link}} »**, et son avis confirme qu’elle a eu ce véhicule. « {{distractors[0]}} » correspond à une autre ligne du document.'
        difficulty: 3
      - stem: What did the agent do for Ms. Denholm?
        correct: '{{help.option}}'
        distractors:
          - Confirmed her flight
        distractorsFrom: help.option
        explanation: Le texte dit **« {{help.said}} »**, ce que « {{help.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What does Ms. Denholm complain about?
        correct: '{{complaint.option}}'
        distractors:
          - The vehicle was not spotless.
        distractorsFrom: complaint.option
        explanation: Le texte dit **« {{complaint.said}} »**, ce que « {{complaint.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-set-company-grants
    variantCount: 20
    parameters:
      reason:
        columns: [said, option]
        rows:
          - a new mall has drawn shoppers away from the center | Competition has increased.
          - last autumn's floods hit local traders hard | A natural disaster occurred.
          - far fewer vacationers have been coming to Ashby | Tourism has declined.
          - the town ended the year with money left over | There was a budget surplus.
          - a former resident left the town a large sum for the purpose | A gift was received.
      condition:
        columns: [said, option]
        rows:
          - have made a profit in the previous year | It was profitable last year.
          - belong to the Ashby Traders' Association | It is a member of a local organization.
          - open its doors on Sundays | It does business on Sundays.
          - own the building that it occupies | It does not rent its premises.
          - buy some of its supplies from within the county | It uses local vendors.
      business:
        columns: [said, option]
        rows:
          - selling roses, tulips, and wedding bouquets | A flower shop
          - making bread and pastries | A bakery
          - fitting people with glasses and contact lenses | An optical store
          - making and altering suits | A tailor's shop
          - selling food and toys for cats and dogs | A pet supply store
      use:
        columns: [said, option, link]
        rows:
          - send our two assistants on a course | $1,500 | Staff training
          - build a Web site that takes orders | $2,500 | Online sales
          - repaint our facade and hang a new sign | $4,000 | Storefront improvements
          - make our restroom and aisles usable by people in wheelchairs | $5,500 | Disabled access
          - insulate the roof and cut our heating bills | $7,000 | Energy savings
      offer:
        columns: [said, option]
        rows:
          - describe my experience at the next council session | Speak at a meeting
          - show the council members around so that they can see the results | Host a visit
          - collect signatures from people who support the fund | Organize a petition
          - send a letter of support to the Ashby Gazette | Write to a newspaper
          - guide other owners through the forms | Advise future applicants
    passage: |
      **Town launches small business fund**

      ASHBY (February 2) — The town council has set aside $200,000 to help independent businesses. According to Mayor Lydia Stroud, the fund was created because {{reason.said}}. Owners may apply for one grant each until March 31. To qualify, a business must {{condition.said}}.

      ---

      **Ashby Business Fund: types of grant**

      | Grant | Purpose | Amount |
      | --- | --- | --- |
      | A | Staff training | $1,500 |
      | B | Online sales | $2,500 |
      | C | Storefront improvements | $4,000 |
      | D | Disabled access | $5,500 |
      | E | Energy savings | $7,000 |

      Grants are paid in full within thirty days of approval and do not have to be repaid.

      ---

      **To:** Ashby Business Fund
      **From:** Samuel Oduya
      **Date:** July 10

      Dear committee members,

      I am writing to thank you for the grant that I received in April. My wife and I have been {{business.said}} on Castle Street for eleven years, and this is the first time that we have had any outside help. We used the whole amount to {{use.said}}, something that we could not have afforded on our own. The process was simple, and your staff answered all of my questions quickly.

      I hear that the council has not yet decided whether to continue the fund next year. I very much hope that it will, because I know several other owners who missed the deadline. If it would help, I would gladly {{offer.said}}. Please let me know.

      Yours sincerely,
      Samuel Oduya
    questions:
      - stem: Why was the fund created?
        correct: '{{reason.option}}'
        distractors:
          - A new mayor was elected.
        distractorsFrom: reason.option
        explanation: Le texte dit **« {{reason.said}} »**, ce que « {{reason.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What is suggested about Mr. Oduya's business?
        correct: '{{condition.option}}'
        distractors:
          - It has received several grants.
        distractorsFrom: condition.option
        explanation: 'Croise l’article et l’e-mail : il a obtenu l’aide, donc il remplit la condition **« {{condition.said}} »**. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.'
        difficulty: 3
      - stem: What kind of business does Mr. Oduya run?
        correct: '{{business.option}}'
        distractors:
          - A castle tour company
        distractorsFrom: business.option
        explanation: Le texte dit **« {{business.said}} »**, ce que « {{business.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: How much did Mr. Oduya most likely receive?
        correct: '{{use.option}}'
        distractorsFrom: use.option
        explanation: 'Croise l’e-mail et le tableau : **« {{use.said}} »** relève de la catégorie **« {{use.link}} »**. « {{distractors[0]}} » correspond à une autre ligne du document.'
        difficulty: 3
      - stem: What does Mr. Oduya offer to do?
        correct: '{{offer.option}}'
        distractors:
          - Extend a deadline
        distractorsFrom: offer.option
        explanation: Le texte dit **« {{offer.said}} »**, ce que « {{offer.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-set-hotel-meeting-rooms
    variantCount: 20
    parameters:
      location:
        columns: [said, option]
        rows:
          - five minutes from the international terminal | It is near an airport.
          - among fields and woods, far from any town | It is in the countryside.
          - in a palace built three hundred years ago | It occupies a historic building.
          - on the shore of Lake Orrin | It is beside the water.
          - among the banks and offices of downtown | It is in a business district.
      purpose:
        columns: [said, option]
        rows:
          - decide how next year's money will be spent | To plan a budget
          - meet the woman who has just become our president | To introduce a new leader
          - talk about joining forces with another firm | To discuss a merger
          - learn about the new rules on driver safety | To review regulations
          - celebrate our most profitable year ever | To mark a financial success
      need:
        columns: [said, option, link]
        rows:
          - we want to hold some of our discussions in the open air | The Amber Room | Private terrace
          - two colleagues will be taking part remotely from Tokyo | The Beryl Room | Videoconferencing system
          - we will end the day with a cooking lesson | The Coral Room | Demonstration kitchen
          - a musician will give a short recital in the afternoon | The Flint Room | Stage with piano
          - everyone will need a PC, and we cannot bring our own | The Jade Room | Twenty computers
      discount:
        columns: [said, option]
        rows:
          - your company has used us several times before | Her firm is a repeat customer.
          - April is our quietest month | The event is in the low season.
          - you are reserving more than ninety days ahead | She is booking early.
          - there may be some noise from work on our roof | Construction may disturb her group.
          - we are celebrating our tenth year in business | The hotel is marking an anniversary.
      information:
        columns: [said, option]
        rows:
          - details of any foods that your guests cannot eat | Dietary restrictions
          - the names of everyone who is coming | A list of attendees
          - a timetable for the day | An agenda
          - the address to which the invoice should go | Billing details
          - the number of cars that you expect | Parking requirements
    passage: |
      **Meetings at the Wrenfield Hotel**

      Located {{location.said}}, the Wrenfield is an ideal place to bring your team together. Each of our five meeting rooms holds up to thirty people and has its own special feature.

      | Room | Feature |
      | --- | --- |
      | Amber | Private terrace |
      | Beryl | Videoconferencing system |
      | Coral | Demonstration kitchen |
      | Flint | Stage with piano |
      | Jade | Twenty computers |

      ---

      **To:** Wrenfield Hotel
      **From:** Monica Szabo

      Hello,

      I would like to book a room for eighteen people on April 22, from nine to five. We are bringing our managers together to {{purpose.said}}. When choosing the room, please bear in mind that {{need.said}}. We would also like lunch to be served at about half past twelve. Could you let me know whether you have anything suitable on that date and what the total cost would be?

      Monica Szabo, Tarn Logistics

      ---

      **To:** Monica Szabo
      **From:** Wrenfield Hotel

      Dear Ms. Szabo,

      I am happy to confirm that the room that meets your needs is free on April 22. The cost, including lunch, would normally be $1,400, but I can offer it to you for $1,190 because {{discount.said}}. Coffee and tea will be available all day.

      I will hold the room for you for one week. So that we can prepare properly, please send me {{information.said}} when you confirm. You are also welcome to come and see the room beforehand; just ask for me at the front desk.

      Kind regards,
      Felix Amadi, Events Manager
    questions:
      - stem: What is indicated about the hotel?
        correct: '{{location.option}}'
        distractors:
          - It has thirty bedrooms.
        distractorsFrom: location.option
        explanation: Le texte dit **« {{location.said}} »**, ce que « {{location.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What is the purpose of Ms. Szabo's event?
        correct: '{{purpose.option}}'
        distractors:
          - To compare hotel costs
        distractorsFrom: purpose.option
        explanation: Le texte dit **« {{purpose.said}} »**, ce que « {{purpose.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Which room will Ms. Szabo most likely use?
        correct: '{{need.option}}'
        distractorsFrom: need.option
        explanation: 'Croise l’e-mail et la brochure : **« {{need.said}} »** suppose l’équipement **« {{need.link}} »**. « {{distractors[0]}} » correspond à une autre ligne du document.'
        difficulty: 3
      - stem: Why is Ms. Szabo offered a lower price?
        correct: '{{discount.option}}'
        distractors:
          - Lunch is not included.
        distractorsFrom: discount.option
        explanation: Le texte dit **« {{discount.said}} »**, ce que « {{discount.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What does Mr. Amadi ask Ms. Szabo to send?
        correct: '{{information.option}}'
        distractors:
          - A photograph of the room
        distractorsFrom: information.option
        explanation: Le texte dit **« {{information.said}} »**, ce que « {{information.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-set-magazine-contest
    variantCount: 20
    parameters:
      occasion:
        columns: [said, option]
        rows:
          - twenty years since our first issue | To celebrate an anniversary
          - the arrival of our redesigned Web site | To promote an online launch
          - the day we reached one million subscribers | To mark a readership milestone
          - the departure of our founder after a long career | To honor someone who is retiring
          - the opening of our own gallery in London | To publicize an exhibition space
      rule:
        columns: [said, option]
        rows:
          - has already appeared in print or online | It had not been published before.
          - has been altered with software | It was not digitally edited.
          - is more than twelve months old | It was taken within the past year.
          - is in black and white | It is in color.
          - was taken in the entrant's own country | It was shot abroad.
      subject:
        columns: [said, option, link]
        rows:
          - a fox and her cubs | Binoculars | Wildlife
          - a glass office tower | A tripod | Architecture
          - a steaming bowl of noodles | A restaurant voucher | Food
          - an old fisherman's smiling face | A camera lens | Portraits
          - two sprinters crossing the finish line | A backpack | Sports
      quality:
        columns: [said, option]
        rows:
          - the way that you used the early morning sun | Its lighting
          - your decision to shoot from ground level | Its angle
          - how crisp even the tiniest details are | Its sharpness
          - the fact that it made every one of them laugh | Its humor
          - the way that nothing unnecessary appears in the frame | Its simplicity
      job:
        columns: [said, option]
        rows:
          - flying passenger jets | Pilot
          - looking after people's teeth | Dentist
          - turning German novels into Italian | Translator
          - defending clients in court | Lawyer
          - giving math lessons at a high school | Teacher
    passage: |
      **Wayfarer Magazine photo contest**

      To mark {{occasion.said}}, Wayfarer is holding its first photography contest. Entry is free, and pictures must reach us by August 31. Please note that we cannot accept any photograph that {{rule.said}}. One winner will be chosen in each category.

      | Category | Prize |
      | --- | --- |
      | Wildlife | Binoculars |
      | Architecture | A tripod |
      | Food | A restaurant voucher |
      | Portraits | A camera lens |
      | Sports | A backpack |

      ---

      **To:** Elena Marchetti
      **From:** Wayfarer Magazine

      Dear Ms. Marchetti,

      Congratulations! Out of more than three thousand entries, your picture of {{subject.said}} has won first place in its category. Our judges particularly admired {{quality.said}}. The photograph will appear in our November issue, and your prize will be sent to you within two weeks. We would also like to print a few lines about you. Could you tell us something about yourself?

      Graham Pike, Picture Editor

      ---

      **To:** Graham Pike
      **From:** Elena Marchetti

      Dear Mr. Pike,

      What wonderful news! I have been reading Wayfarer for years, but I have never won anything before, and I very nearly did not enter. You can tell your readers that I live in Turin and that photography is only a hobby for me; I earn my living {{job.said}}. I bought my first real camera four years ago and now take it everywhere I go.

      I would be grateful if you could send me two extra copies of the November issue, as my parents and my sister will certainly want their own.

      Best wishes,
      Elena Marchetti
    questions:
      - stem: Why is the contest being held?
        correct: '{{occasion.option}}'
        distractors:
          - To recruit a picture editor
        distractorsFrom: occasion.option
        explanation: Le texte dit **« {{occasion.said}} »**, ce que « {{occasion.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What is most likely true of Ms. Marchetti's photograph?
        correct: '{{rule.option}}'
        distractors:
          - It arrived after August 31.
        distractorsFrom: rule.option
        explanation: 'Croise le règlement et l’e-mail : sa photo a gagné, elle n’entre donc pas dans le cas exclu, **« {{rule.said}} »**. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.'
        difficulty: 3
      - stem: What prize will Ms. Marchetti receive?
        correct: '{{subject.option}}'
        distractorsFrom: subject.option
        explanation: 'Croise l’e-mail et le règlement : **« {{subject.said}} »** relève de la catégorie **« {{subject.link}} »**. « {{distractors[0]}} » correspond à une autre ligne du document.'
        difficulty: 3
      - stem: What did the judges like about the photograph?
        correct: '{{quality.option}}'
        distractors:
          - Its place in the November issue
        distractorsFrom: quality.option
        explanation: Le texte dit **« {{quality.said}} »**, ce que « {{quality.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What is Ms. Marchetti's profession?
        correct: '{{job.option}}'
        distractors:
          - Photographer
        distractorsFrom: job.option
        explanation: Le texte dit **« {{job.said}} »**, ce que « {{job.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-set-office-renovation
    variantCount: 20
    parameters:
      aim:
        columns: [said, option]
        rows:
          - let in more daylight | To make the offices brighter
          - fit in twenty more desks | To accommodate more staff
          - stop sound from carrying between desks | To reduce noise
          - lower our heating and cooling bills | To save energy
          - meet the latest fire regulations | To comply with safety rules
      preparation:
        columns: [said, option]
        rows:
          - take your photos, plants, and mugs home | Remove personal items
          - save a copy of your work to the shared server | Back up their files
          - stick a tag with your name on your chair and screen | Label their equipment
          - shred any papers that you no longer need | Dispose of old documents
          - hand your office key to the receptionist | Return their keys
      department:
        columns: [said, option, link]
        rows:
          - paying invoices and balancing the books | In the week of July 1 | Accounting
          - answering shoppers' questions and complaints | In the week of July 8 | Customer service
          - recruiting people and managing staff benefits | In the week of July 15 | Human resources
          - drafting contracts and preparing court cases | In the week of July 22 | Legal
          - planning advertising campaigns | In the week of July 29 | Marketing
      conflict:
        columns: [said, option]
        rows:
          - three interns will be starting with us | Some trainees will arrive.
          - outside inspectors will be going through our records | An audit will take place.
          - half of my people will be away on leave | His team will be understaffed.
          - we will be switching to a new computer program | New software will be introduced.
          - our biggest report of the year is due | A major deadline falls then.
      solution:
        columns: [said, option]
        rows:
          - reserve the boardroom for your team alone | Provide a private space
          - pay for a temporary assistant to help you | Fund extra staff
          - rent desks for you in the building across the street | Arrange off-site workspace
          - ask the builders not to drill before 4 P.M. | Limit noisy work
          - lend everyone on your team a laptop | Supply portable computers
    passage: |
      **MEMO**

      **To:** All staff
      **From:** Karen Idowu, Facilities

      Our offices will be renovated this summer, one department at a time. The main aim is to {{aim.said}}. Each department will move to the ground floor for the week shown below. On the Friday before your move, please {{preparation.said}}.

      | Department | Week beginning |
      | --- | --- |
      | Accounting | July 1 |
      | Customer service | July 8 |
      | Human resources | July 15 |
      | Legal | July 22 |
      | Marketing | July 29 |

      ---

      **To:** Karen Idowu
      **From:** Stefan Bauer

      Hi Karen,

      Thanks for the schedule. I have no objection to the work, but the timing is awkward for my team. As you know, we spend our days {{department.said}}, and in the very week that you have given us, {{conflict.said}}. Would it be possible to swap with another department? Any other week would be fine. I am sorry to complicate things when you have so much to organize.

      Stefan

      ---

      **To:** Stefan Bauer
      **From:** Karen Idowu

      Hi Stefan,

      I understand, and I did ask, but I am afraid that the dates cannot be changed. The contractor has already ordered the materials for each area and booked the electricians, and any change now would add thousands of dollars to the bill.

      What I can do is {{solution.said}} for that week. I hope that this will make things a little easier. Let me know by Thursday whether you would like me to go ahead, and feel free to stop by my office if you want to talk it over.

      Karen
    questions:
      - stem: What is the main goal of the renovation?
        correct: '{{aim.option}}'
        distractors:
          - To enlarge the ground floor
        distractorsFrom: aim.option
        explanation: Le texte dit **« {{aim.said}} »**, ce que « {{aim.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What should employees do before they move?
        correct: '{{preparation.option}}'
        distractors:
          - Draw up a schedule
        distractorsFrom: preparation.option
        explanation: Le texte dit **« {{preparation.said}} »**, ce que « {{preparation.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: When will Mr. Bauer's team move?
        correct: '{{department.option}}'
        distractorsFrom: department.option
        explanation: 'Croise l’e-mail et la note : **« {{department.said}} »** désigne le service **« {{department.link}} »**, dont le tableau donne la semaine. « {{distractors[0]}} » correspond à une autre ligne du document.'
        difficulty: 3
      - stem: Why is Mr. Bauer concerned about the timing?
        correct: '{{conflict.option}}'
        distractors:
          - He objects to the work.
        distractorsFrom: conflict.option
        explanation: Le texte dit **« {{conflict.said}} »**, ce que « {{conflict.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What does Ms. Idowu offer to do?
        correct: '{{solution.option}}'
        distractors:
          - Change the dates
        distractorsFrom: solution.option
        explanation: Le texte dit **« {{solution.said}} »**, ce que « {{solution.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
