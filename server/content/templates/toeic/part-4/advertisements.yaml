exam: TOEIC
part: '4'
templates:
  - id: p4-ad-home-service
    variantCount: 20
    intro: advertisement
    parameters:
      service:
        columns: [said, option]
        rows:
          - dusting shelves and scrubbing floors | A cleaning service
          - mowing the lawn and pulling up weeds | A landscaping company
          - washing and ironing piles of shirts | A laundry service
          - pushing a cart around the supermarket | A grocery delivery service
          - sorting receipts and filling in tax forms | A bookkeeping firm
      reputation:
        columns: [said, option]
        rows:
          - nobody in the region charges less than we do | Its low prices
          - we can be at your door within an hour of your call | Its quick response
          - we've been serving this town for over sixty years | Its long history
          - all our vans are electric, and we use no plastic | Its environmental practices
          - we work around the clock, every day of the year | Its extended hours
      discount:
        columns: [said, option]
        rows:
          - tell us that you heard about us on this station | By mentioning an advertisement
          - make your booking through our smartphone app | By using a mobile application
          - commit to twelve months of service | By signing a yearly contract
          - join the list for our monthly e-mail | By subscribing to a newsletter
          - cut out the voucher in today's newspaper | By presenting a coupon
    script: |
      M: You work hard all week. So why spend your precious weekend {{service.said}}? Let the friendly professionals at Brightway do it for you, and get back to the things you really enjoy. Thousands of busy households already rely on us, and when we ask them why, they all give the same answer: {{reputation.said}}. And there has never been a better time to give us a try. Until the end of the month, new customers can save twenty-five percent. Simply {{discount.said}}. Brightway. Because life is too short for chores.
    questions:
      - stem: What type of business is being advertised?
        correct: '{{service.option}}'
        distractorsFrom: service.option
        explanation: L’entreprise t’évite de **« {{service.said}} »**. C’est « {{service.option}} », pas « {{distractors[0]}} ».
      - stem: According to the speaker, what do customers like about the business?
        correct: '{{reputation.option}}'
        distractorsFrom: reputation.option
        explanation: La réponse des clients, **« {{reputation.said}} »**, se résume par « {{reputation.option}} », et non « {{distractors[0]}} ».
      - stem: How can listeners receive a discount?
        correct: '{{discount.option}}'
        distractorsFrom: discount.option
        explanation: Pour économiser, il faut **« {{discount.said}} »**, soit « {{discount.option}} ». La publicité ne cite pas « {{distractors[0]}} ».
  - id: p4-ad-business-software
    variantCount: 20
    intro: advertisement
    parameters:
      purpose:
        columns: [said, option]
        rows:
          - working out who's on which shift each week | Scheduling employees
          - counting what's left on your warehouse shelves | Tracking inventory
          - sending bills and chasing customers who haven't paid | Managing invoices
          - sorting through hundreds of job applications | Recruiting staff
          - booking flights and hotels for your team | Arranging business travel
      update:
        columns: [said, option]
        rows:
          - responds when you simply talk to it | It accepts voice commands.
          - keeps running when you have no Internet connection | It works offline.
          - can be used in French, Korean, Arabic and more | It is multilingual.
          - protects your data with a fingerprint check | It is more secure.
          - turns your numbers into colorful graphs | It creates charts.
      site:
        columns: [said, option]
        rows:
          - use it for thirty days without paying a cent | Start a free trial
          - see a short film of the program in action | Watch a demonstration
          - find out what other owners have said about us | Read customer reviews
          - chat live with one of our advisers | Talk to a representative
          - see what each of our plans costs, side by side | Compare prices
    script: |
      W: When you started your own company, you probably didn't dream of late nights spent {{purpose.said}}. That's why we created Tasklane. Our software does the job in minutes, leaving you free to concentrate on growing your business. It's already used by more than ten thousand firms, from corner shops to national chains. And now it's better than ever, because the version we released this month {{update.said}}. Still not sure that Tasklane is right for you? Then go to our website today, where you can {{site.said}}. Tasklane. Go home on time tonight.
    questions:
      - stem: What is the software used for?
        correct: '{{purpose.option}}'
        distractorsFrom: purpose.option
        explanation: Le logiciel se charge de **« {{purpose.said}} »**, soit « {{purpose.option}} », pas « {{distractors[0]}} ».
      - stem: What is new about the latest version?
        correct: '{{update.option}}'
        distractorsFrom: update.option
        explanation: La nouvelle version **« {{update.said}} »**, donc « {{update.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What can listeners do on a website?
        correct: '{{site.option}}'
        distractorsFrom: site.option
        explanation: Sur le site, tu peux **« {{site.said}} »**, ce qui revient à « {{site.option}} », et non à « {{distractors[0]}} ».
  - id: p4-ad-furniture-sale
    variantCount: 20
    intro: advertisement
    parameters:
      reason:
        columns: [said, option]
        rows:
          - we're packing up and heading to a bigger building across town | The store is relocating.
          - it's twenty-five years since we first opened our doors | The store is marking an anniversary.
          - our owner is retiring, and we're shutting for good | The store is going out of business.
          - we need to clear space for next season's collection | New merchandise is arriving.
          - builders are about to give our showroom a whole new look | The store will be remodeled.
      goods:
        columns: [said, option]
        rows:
          - mattresses, wardrobes and nightstands | Bedroom furniture
          - desks, swivel chairs and filing cabinets | Office furniture
          - patio tables and garden benches | Outdoor furniture
          - rugs and carpets of every size | Floor coverings
          - lamps and chandeliers in every style | Lighting products
      bonus:
        columns: [said, option]
        rows:
          - we'll haul away your old things for nothing | Free removal of used items
          - you'll get an hour of advice from our interior decorator | A design consultation
          - we'll guarantee your purchase for ten years instead of two | An extended warranty
          - you'll get fifty dollars to spend on your next visit | A gift certificate
          - your name will go into a drawing for a trip to Rome | Entry in a contest
    script: |
      M2: Big news from Dalton Home Center: {{reason.said}}! That means we're holding the largest sale in our history, this Friday through Sunday. Prices have been cut throughout the store, but you'll find the deepest reductions of all, up to seventy percent, on {{goods.said}}. These are the same quality brands you've always trusted us to carry. And it pays to get up early. If you're one of the first fifty people to buy something on Friday, {{bonus.said}}. Doors open at eight sharp. You'll find us on Route Nine, just past the stadium.
    questions:
      - stem: Why is a sale being held?
        correct: '{{reason.option}}'
        distractorsFrom: reason.option
        explanation: La raison ouvre l’annonce, **« {{reason.said}} »**, soit « {{reason.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What items have the biggest discounts?
        correct: '{{goods.option}}'
        distractorsFrom: goods.option
        explanation: Les « deepest reductions » portent sur **« {{goods.said}} »**, donc « {{goods.option}} », pas « {{distractors[0]}} ».
      - stem: What will early customers receive?
        correct: '{{bonus.option}}'
        distractorsFrom: bonus.option
        explanation: Pour les cinquante premiers, **« {{bonus.said}} »**, c’est-à-dire « {{bonus.option}} », et non « {{distractors[0]}} ».
  - id: p4-ad-evening-school
    variantCount: 20
    intro: advertisement
    parameters:
      subject:
        columns: [said, option]
        rows:
          - preparing fine meals in a restaurant kitchen | Cooking
          - writing the code behind websites and apps | Programming
          - helping people buy and sell houses | Real estate
          - sketching and sewing your own line of clothes | Fashion design
          - reporting the news for papers and television | Journalism
      strength:
        columns: [said, option]
        rows:
          - you'll never share a teacher with more than seven others | Its classes are small.
          - every student spends three months working in a real company | It includes an internship.
          - you choose the days and times when you study | Its schedule is flexible.
          - you can earn your diploma in just ten weeks | It is quick to complete.
          - you pay nothing until you've found a job | Its fees are deferred.
      event:
        columns: [said, option]
        rows:
          - chat with people who finished the program last year | Meet former students
          - sit in on a real lesson | Observe a class
          - be shown around our new buildings | Tour a campus
          - answer some questions to find out your level | Take a placement test
          - have an adviser go over your résumé | Get career advice
    script: |
      W: Are you ready for a change of career? Have you ever pictured yourself {{subject.said}}? At the Westmoor Institute, we can get you there, even if you have no experience at all. Other schools may offer similar courses, but here's what sets ours apart: {{strength.said}}. It's no wonder that nine out of ten of our graduates would recommend us to a friend. To find out more, come to our open house on Saturday, May sixth, when you'll be able to {{event.said}}. There's no need to register. Your future starts at Westmoor.
    questions:
      - stem: What field does the institute offer training in?
        correct: '{{subject.option}}'
        distractorsFrom: subject.option
        explanation: Le métier décrit, **« {{subject.said}} »**, relève de « {{subject.option}} », pas de « {{distractors[0]}} ».
        difficulty: 1
      - stem: According to the speaker, what is special about the program?
        correct: '{{strength.option}}'
        distractorsFrom: strength.option
        explanation: Ce qui le distingue (« sets ours apart »), c’est **« {{strength.said}} »**, soit « {{strength.option}} » Elle ne dit pas « {{distractors[0]}} »
      - stem: What can listeners do on May 6?
        correct: '{{event.option}}'
        distractorsFrom: event.option
        explanation: Aux portes ouvertes, on peut **« {{event.said}} »**, donc « {{event.option}} », et non « {{distractors[0]}} ».
  - id: p4-ad-restaurant-opening
    variantCount: 20
    intro: advertisement
    parameters:
      chef:
        columns: [said, option]
        rows:
          - had her own cooking series on Channel Eight | She hosted a television show.
          - is the author of three best-selling recipe collections | She has published books.
          - took first place in last year's national chef's contest | She won a competition.
          - was born and raised just two streets away | She grew up in the area.
          - spent a decade in the kitchens of ocean liners | She worked on cruise ships.
      setting:
        columns: [said, option]
        rows:
          - on the top floor of the city's tallest tower | In a skyscraper
          - right on the sand, a few steps from the waves | On a beach
          - in the hall where passengers once waited for trains | In a former station
          - among the fields and barns where its vegetables are grown | On a farm
          - aboard an old steamer tied up on the river | On a boat
      weekly:
        columns: [said, option]
        rows:
          - a jazz trio plays while you dine | Live music is performed.
          - there's no charge for guests under twelve | Children eat for free.
          - you can learn to make our signature dishes yourself | Cooking lessons are given.
          - we keep serving until two in the morning | The kitchen stays open late.
          - there's no meat or fish in anything we serve | The menu is vegetarian.
    script: |
      M: Looking for somewhere special to eat? Then book a table at Saffron and Sage, the new restaurant that everyone is talking about. It's the creation of Lena Marchetti, who {{chef.said}}. Her dishes change with the seasons, and everything is made fresh each day. The setting is just as memorable as the food, because you'll find us {{setting.said}}. We're open six days a week for lunch and dinner, but Thursday is the night our regulars love best. That's when {{weekly.said}}. Tables fill up fast, so call today to make your reservation.
    questions:
      - stem: What is mentioned about Lena Marchetti?
        correct: '{{chef.option}}'
        distractorsFrom: chef.option
        explanation: On apprend qu’elle **« {{chef.said}} »**, autrement dit « {{chef.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: Where is the restaurant located?
        correct: '{{setting.option}}'
        distractorsFrom: setting.option
        explanation: Le cadre, **« {{setting.said}} »**, correspond à « {{setting.option}} », pas à « {{distractors[0]}} ».
      - stem: What happens on Thursdays?
        correct: '{{weekly.option}}'
        distractorsFrom: weekly.option
        explanation: Le jeudi, **« {{weekly.said}} »**, soit « {{weekly.option}} » La publicité ne dit pas « {{distractors[0]}} »
  - id: p4-ad-storage-units
    variantCount: 20
    intro: advertisement and price list
    parameters:
      audience:
        columns: [said, option]
        rows:
          - Do you have to empty your dorm room at the end of the semester | University students
          - Is your shop's back room overflowing with stock | Retail business owners
          - Is your studio too full of canvases and sculptures | Professional artists
          - Is your employer sending you overseas for a year | People moving abroad
          - Is your band tired of carrying drums and speakers home | Performing musicians
      feature:
        columns: [said, option]
        rows:
          - guards and cameras watch over the site day and night | Its security
          - every unit is kept at exactly twenty degrees all year | Its climate control
          - we're right in the heart of downtown | Its central location
          - we'll send a truck to collect your things | Its pickup service
          - you can leave whenever you like, with no notice | Its flexible contracts
      unit:
        columns: [said, option]
        rows:
          - three | Locker
          - five | Compact
          - ten | Standard
          - fifteen | Family
          - twenty | Warehouse
    passage: |
      | Unit type | Size in square meters |
      | --- | --- |
      | Locker | 3 |
      | Compact | 5 |
      | Standard | 10 |
      | Family | 15 |
      | Warehouse | 20 |
    script: |
      M2: {{audience.said}}? Then you need Roomwise Self Storage. We've helped hundreds of people just like you find a clean, dry home for their belongings. Sure, there are other storage companies around, but what makes us different is that {{feature.said}}. We have five types of units to choose from, and our staff will gladly help you work out how much space you need. And here's the best part. Sign up before June thirtieth for one of our units measuring {{unit.said}} square meters, and your first two months will be half price. Call Roomwise today, and make room for more.
    questions:
      - stem: Who is the advertisement intended for?
        correct: '{{audience.option}}'
        distractorsFrom: audience.option
        explanation: La question d’ouverture, **« {{audience.said}}? »**, vise « {{audience.option}} », pas « {{distractors[0]}} ».
      - stem: What does the speaker emphasize about the company?
        correct: '{{feature.option}}'
        distractorsFrom: feature.option
        explanation: L’argument **« {{feature.said}} »** vante « {{feature.option}} », et non « {{distractors[0]}} ».
      - stem: Look at the graphic. Which type of unit is being discounted?
        correct: '{{unit.option}}'
        distractorsFrom: unit.option
        explanation: La remise vise **« {{unit.said}} square meters »**, soit la ligne {{unit.option}}. {{distractors[0]}} a une autre surface.
  - id: p4-ad-recruitment
    variantCount: 20
    intro: advertisement
    parameters:
      job:
        columns: [said, option]
        rows:
          - get behind the wheel and take packages to people's doors | Delivery drivers
          - answer the phone and solve our clients' problems | Call center agents
          - show visitors around the city's famous sights | Tour guides
          - patrol offices and keep them safe at night | Security guards
          - look after passengers on board our aircraft | Flight attendants
      requirement:
        columns: [said, option]
        rows:
          - be able to hold a conversation in Spanish as well as English | Knowledge of two languages
          - be free on Saturdays and Sundays | Weekend availability
          - have done the same kind of job for two years | Previous experience
          - have a home within ten miles of our base | Local residence
          - hold a certificate in emergency medical care | First aid training
      benefit:
        columns: [said, option]
        rows:
          - six full weeks off with pay every year | Generous vacation time
          - a thousand dollars on the day you join | A signing bonus
          - money toward any college course you take | Tuition assistance
          - a plan that pays all your doctor's bills | Health insurance
          - shares that make you a part owner of the firm | Company stock
    script: |
      W: Tired of the same old job? The Arden Group is growing, and we need forty energetic people to {{job.said}}. You don't need a university degree, and we'll provide your uniform. The one thing we do insist on is that you {{requirement.said}}. In return, you'll get a competitive salary, supportive colleagues, and something that few employers in our industry offer: {{benefit.said}}. It's easy to see why our people stay with us for so long. Applying takes only ten minutes, and interviews begin next week, so visit our careers page today.
    questions:
      - stem: Who does the company want to hire?
        correct: '{{job.option}}'
        distractorsFrom: job.option
        explanation: La mission, **« {{job.said}} »**, est celle de « {{job.option}} », pas de « {{distractors[0]}} ».
      - stem: What is required of applicants?
        correct: '{{requirement.option}}'
        distractorsFrom: requirement.option
        explanation: L’exigence suit « insist on ». **« {{requirement.said}} »** équivaut à « {{requirement.option}} », et non à « {{distractors[0]}} ».
      - stem: What benefit does the speaker mention?
        correct: '{{benefit.option}}'
        distractorsFrom: benefit.option
        explanation: L’avantage, **« {{benefit.said}} »**, s’appelle « {{benefit.option}} ». Elle ne promet pas « {{distractors[0]}} ».
  - id: p4-ad-travel-backpack
    variantCount: 20
    intro: advertisement
    parameters:
      inventor:
        columns: [said, option]
        rows:
          - a woman who flew passenger jets for twenty years | A pilot
          - a man who has reached the world's highest summits | A mountain climber
          - a woman who treats patients with back pain | A doctor
          - a man who takes pictures of wildlife for a living | A photographer
          - a woman who spent her career in a high school classroom | A teacher
      feature:
        columns: [said, option]
        rows:
          - a solar panel on the front keeps your phone powered | It charges devices.
          - a tiny chip tells you where it is if it goes missing | It can be tracked.
          - it folds up small enough to fit in your pocket | It is easy to store.
          - you can throw it in with your laundry | It is machine washable.
          - it shines brightly in headlights after dark | It is visible at night.
      outlet:
        columns: [said, option]
        rows:
          - by ordering from our website | On the Internet
          - in the departure halls where you catch your flight | At airports
          - by dialing our toll-free number | Over the telephone
          - in the same stores where you buy your groceries | At supermarkets
          - from our stand at this week's travel expo | At a trade show
    script: |
      M: Most backpacks look good in the store and let you down on the road. The Trailmate is different. It was dreamed up by {{inventor.said}}, and it went through three years of testing before we were satisfied. Naturally, it's strong and comfortable, with plenty of room for everything you need. But what really surprises people is that {{feature.said}}. No other bag at this price can make that claim. The Trailmate comes in six colors and costs just seventy-nine dollars. For now, you can get it only {{outlet.said}}. Pick yours today, and travel smarter.
    questions:
      - stem: Who designed the product?
        correct: '{{inventor.option}}'
        distractorsFrom: inventor.option
        explanation: Le sac a été imaginé (« dreamed up ») par **« {{inventor.said}} »**, donc « {{inventor.option}} », pas « {{distractors[0]}} ».
      - stem: What is unusual about the product?
        correct: '{{feature.option}}'
        distractorsFrom: feature.option
        explanation: Ce qui surprend, **« {{feature.said}} »**, se reformule en « {{feature.option}} » Il ne dit pas « {{distractors[0]}} »
      - stem: Where can the product be purchased?
        correct: '{{outlet.option}}'
        distractorsFrom: outlet.option
        explanation: On l’obtient uniquement **« {{outlet.said}} »**, soit « {{outlet.option}} », ce qui exclut « {{distractors[0]}} ».
  - id: p4-ad-resort-retreat
    variantCount: 20
    intro: advertisement
    parameters:
      event:
        columns: [said, option]
        rows:
          - the day you and your partner say "I do" | Weddings
          - a few days away for your management team | Corporate retreats
          - a get-together for all your cousins, aunts and uncles | Family reunions
          - a class trip that your pupils will never forget | School outings
          - a week of preseason practice for your athletes | Sports training camps
      addition:
        columns: [said, option]
        rows:
          - a center for massages and steam baths | A spa
          - eighteen holes designed by a champion player | A golf course
          - twelve little wooden houses for guests to sleep in | Private cabins
          - ten miles of marked paths through the forest | Hiking trails
          - an outdoor place to eat, with a grill and a bar | A restaurant
      included:
        columns: [said, option]
        rows:
          - we'll drive your whole party to and from the airport | Ground transportation
          - a professional will film the occasion for you | A video recording
          - everyone's morning meal is on us | Daily breakfast
          - one of our coordinators will organize every detail | Planning assistance
          - everyone can borrow our canoes and sailboats | The use of boats
    script: |
      W: Are you planning {{event.said}}? At Silver Pine Resort, that's our specialty. Set beside a peaceful lake only ninety minutes from the city, we have space for groups of twenty to two hundred. If you've stayed with us before, you'll notice something new, because this spring we added {{addition.said}}. And our group packages are better value than you might think. When you reserve ten rooms or more, {{included.said}}, at no additional cost. Summer dates are already going quickly, so call our reservations team now, and discover why our guests keep coming back.
    questions:
      - stem: What does the resort specialize in?
        correct: '{{event.option}}'
        distractorsFrom: event.option
        explanation: Dans « that’s our specialty », « that » reprend **« {{event.said}} »**, soit « {{event.option}} », pas « {{distractors[0]}} ».
      - stem: What has the resort recently added?
        correct: '{{addition.option}}'
        distractorsFrom: addition.option
        explanation: La nouveauté, **« {{addition.said}} »**, désigne « {{addition.option}} », et non « {{distractors[0]}} ».
      - stem: What is free with a large booking?
        correct: '{{included.option}}'
        distractorsFrom: included.option
        explanation: Dès dix chambres, **« {{included.said}} »**, donc « {{included.option}} ». L’offre ne cite pas « {{distractors[0]}} ».
  - id: p4-ad-donation-drive
    variantCount: 20
    intro: advertisement
    parameters:
      goods:
        columns: [said, option]
        rows:
          - laptops, tablets or phones | Electronic devices
          - suits, ties or smart dresses | Business clothing
          - guitars, flutes or keyboards | Musical instruments
          - novels, atlases or dictionaries | Reading materials
          - rackets, skates or footballs | Sporting goods
      location:
        columns: [said, option]
        rows:
          - the building where the mayor has her office | At city hall
          - the counter where you buy stamps and mail parcels | At a post office
          - the garage where our town's firefighters are based | At a fire station
          - the food court of the Eastgate Mall | At a shopping center
          - the main gate of Linwood Elementary | At a school
      reward:
        columns: [said, option]
        rows:
          - two free seats at the Regent Cinema | Movie tickets
          - a young apple tree for your garden | A plant
          - a week of unlimited rides on city buses | A transit pass
          - a cotton sack to carry your groceries in | A reusable bag
          - a cup of freshly brewed coffee or tea | A hot beverage
    script: |
      M2: Take a look in your closets. Do you have any {{goods.said}} that you no longer use? Don't throw them away! At Second Chance, we pass them on to people in our community who can't afford to buy their own. Last year, your generosity helped more than two thousand of your neighbors. Our next collection day is this Saturday, from nine until four. Just bring your donations, in good condition, to {{location.said}}. Our volunteers will be there to meet you. And as a small thank-you, when you give, you'll receive {{reward.said}}. Together, we can make a difference.
    questions:
      - stem: What is the organization collecting?
        correct: '{{goods.option}}'
        distractorsFrom: goods.option
        explanation: Les exemples, **« {{goods.said}} »**, sont des « {{goods.option}} », pas des « {{distractors[0]}} ».
        difficulty: 1
      - stem: Where should donations be dropped off?
        correct: '{{location.option}}'
        distractorsFrom: location.option
        explanation: Le point de collecte, **« {{location.said}} »**, se trouve « {{location.option}} », et non « {{distractors[0]}} ».
      - stem: What will donors receive?
        correct: '{{reward.option}}'
        distractorsFrom: reward.option
        explanation: Le remerciement, **« {{reward.said}} »**, correspond à « {{reward.option}} ». Il ne promet pas « {{distractors[0]}} ».
