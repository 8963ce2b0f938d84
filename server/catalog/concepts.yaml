- slug: paternalism
  name: { en: Paternalism, ru: Патернализм }
  explanation:
    en: >-
      Deciding for someone, without their consent, for their own good: hiding the diagnosis, taking
      the car keys, losing the letter. John Stuart Mill argued that an adult’s own good is never
      enough reason to compel them. His critics reply that frightened or grieving people do not
      always choose what they really want. The hard part is saying who gets to judge.
    ru: >-
      Так называют решения, принятые за человека без его согласия, но ради его же блага: скрыть
      диагноз, отобрать ключи от машины, «потерять» письмо. Джон Стюарт Милль считал, что взрослого
      нельзя принуждать ради его собственной пользы. Ему возражают: в страхе или в горе люди не
      всегда выбирают то, чего на самом деле хотят. Вот только кому об этом судить?
- slug: utilitarianism
  name: { en: Utilitarianism, ru: Утилитаризм }
  explanation:
    en: >-
      The view that the right act is the one that brings the most well-being and the least suffering
      overall. For Jeremy Bentham and John Stuart Mill, everyone counts equally, so a stranger’s
      pain weighs as much as your child’s. The idea drove reforms of prisons and public health. Its
      critics fear that a large enough total could justify doing anything to one person.
    ru: >-
      Учение, по которому правилен тот поступок, что в сумме приносит больше всего блага и меньше
      всего страданий. Для Иеремии Бентама и Джона Стюарта Милля все в этом подсчёте равны: боль
      незнакомца весит столько же, сколько боль вашего ребёнка. Эта идея помогла реформировать
      тюрьмы и здравоохранение. Но критики опасаются, что счастьем многих можно оправдать любую
      жестокость к одному.
- slug: trolley-problem
  name: { en: The trolley problem, ru: Проблема вагонетки }
  explanation:
    en: >-
      A runaway trolley will kill five people unless you divert it onto a track where it will kill
      one. Most people say they would pull the lever, yet refuse to push a man into its path to save
      the same five. Philippa Foot and Judith Jarvis Thomson used such cases to ask why the way a
      death comes about matters when the numbers are identical.
    ru: >-
      Неуправляемая вагонетка убьёт пятерых, если не перевести её на путь, где стоит один человек.
      Перевести стрелку согласны многие, а столкнуть под колёса прохожего ради тех же пятерых — мало
      кто. На таких примерах Филиппа Фут и Джудит Джарвис Томсон выясняли, почему нам так важно, как
      именно погибнет человек, если арифметика остаётся прежней.
- slug: dirty-hands
  name: { en: Dirty hands, ru: Проблема грязных рук }
  explanation:
    en: >-
      Sometimes a person responsible for others can prevent a disaster only by doing something
      wrong: lying, betraying, shedding blood. The philosopher Michael Walzer argued that such a
      leader may be right to act and still be guilty, and that we should want leaders who feel that
      guilt. Others find this incoherent, or suspect that necessity is simply the favourite excuse
      of the powerful.
    ru: >-
      Бывает, что человек, отвечающий за других, может предотвратить беду только дурным поступком:
      солгать, предать, пролить кровь. Философ Майкл Уолцер утверждал, что такой руководитель бывает
      прав и виновен одновременно и что доверять стоит тем, кто эту вину чувствует. Другие видят
      здесь противоречие или подозревают, что необходимость — просто любимое оправдание тех, у кого
      власть.
- slug: noble-lie
  name: { en: The noble lie, ru: Благородная ложь }
  explanation:
    en: >-
      In Plato’s Republic, citizens are to be told a myth: they are all children of the same soil,
      born with gold, silver or baser metal in their souls. The story is false, but it holds the
      city together. Any deception kept up for the common good inherits its problems. Someone must
      decide who can bear the truth, and everything built on the story is at risk if it comes out.
    ru: >-
      Платон в «Государстве» предлагает внушить гражданам миф: все они дети одной земли, только в
      души одних подмешано золото, других — серебро, третьих — медь и железо. Это выдумка, зато она
      сплачивает город. У любого обмана ради общего блага те же слабые места: кто-то решает, кому
      правда по силам, а всё построенное на легенде может рухнуть вместе с ней.
- slug: conformity
  name: { en: Conformity, ru: Конформизм }
  explanation:
    en: >-
      In the 1950s Solomon Asch asked people to compare the lengths of lines after a group of actors
      had given a plainly wrong answer. About a third of all answers followed the group, though one
      person in four never yielded. A single ally made giving in far rarer. We go along partly to
      belong, and partly for a sensible reason: other people often do know something we have missed.
    ru: >-
      В 1950-х Соломон Аш просил людей сравнить длину отрезков после того, как подставные участники
      дружно давали явно неверный ответ. Примерно в трети случаев испытуемые соглашались с группой,
      хотя каждый четвёртый не уступил ни разу. Стоило появиться хоть одному союзнику, и поддавались
      намного реже. Мы поддакиваем, чтобы остаться своими, но есть и разумная причина: окружающие
      нередко знают то, что мы упустили.
- slug: vigilantism
  name: { en: Vigilantism, ru: Самосуд }
  explanation:
    en: >-
      Enforcing justice yourself, with no legal authority, usually because the law seems absent,
      slow or bought. John Locke thought that people without a government would have a natural right
      to punish, and also saw the catch: everyone is a poor judge in their own case. Stories let us
      see for certain who is guilty. Real avengers feel just as certain, and their verdicts have no
      appeal.
    ru: >-
      Попытка восстановить справедливость своими руками, когда закон далеко, медлит или куплен. Джон
      Локк полагал, что без государства право наказывать было бы у каждого, но видел и подвох: в
      собственном деле все мы плохие судьи. В кино нам точно показывают, кто виноват. В жизни
      мститель уверен ничуть не меньше, только обжаловать его приговор негде.
- slug: moral-luck
  name: { en: Moral luck, ru: Моральная удача }
  explanation:
    en: >-
      Two drivers glance at their phones. One gets home safely; in front of the other, a child runs
      into the road. They did the same thing, yet we judge them very differently. Bernard Williams
      and Thomas Nagel called this moral luck. We say that people answer only for what they control,
      and then let the way things turn out decide who was brave and who was reckless.
    ru: >-
      Два водителя отвлеклись на телефон. Один спокойно доехал до дома, а перед другим на дорогу
      выбежал ребёнок. Поступок один и тот же, но судим мы их совсем по-разному. Бернард Уильямс и
      Томас Нагель назвали это моральной удачей. На словах человек отвечает лишь за то, что от него
      зависит, а на деле смельчака от безумца мы отличаем по результату.
- slug: sunk-cost
  name: { en: Sunk cost, ru: Невозвратные затраты }
  explanation:
    en: >-
      Money, years or lives already spent cannot be recovered, so economists say that only future
      costs and gains should guide a decision. People find this hard. In a study by Hal Arkes and
      Catherine Blumer, theatregoers who paid full price for a season ticket initially attended more
      plays than those given a random discount. Stopping feels like admitting it was all for
      nothing, so we pay more.
    ru: >-
      Потраченных денег, лет и жизней не вернуть, поэтому экономисты советуют учитывать только
      будущие выгоды и потери. Даётся это трудно. В исследовании Хэла Аркса и Кэтрин Блумер зрители,
      купившие театральный абонемент за полную цену, поначалу ходили на спектакли чаще тех, кому
      случайно досталась скидка. Остановиться — словно признать, что всё было зря, и мы продолжаем
      платить.
- slug: promise-keeping
  name: { en: Promise-keeping, ru: Верность слову }
  explanation:
    en: >-
      A few words can create a duty that did not exist a moment earlier. David Hume found this
      deeply mysterious, and explained it as a convention that lets people rely on one another. A
      promise matters precisely when keeping it becomes inconvenient. Yet even Cicero allowed
      exceptions: if a friend leaves a sword with you and comes back out of his mind, you should not
      return it.
    ru: >-
      Несколько слов создают обязанность, которой минуту назад не было. Дэвид Юм находил это
      загадочным и объяснял обычаем, благодаря которому люди могут друг на друга положиться.
      Обещание ценно как раз тогда, когда выполнять его уже невыгодно. Впрочем, исключения допускал
      ещё Цицерон: если друг оставил вам на хранение меч, а вернулся за ним в безумии, отдавать
      оружие не следует.
- slug: duty-ethics
  name: { en: Duty ethics, ru: Этика долга }
  explanation:
    en: >-
      Some acts are required, and others forbidden, whatever the results. Immanuel Kant proposed two
      tests: could you want everyone to act by your rule, and are you treating anyone merely as a
      tool? This gives each person a protection that no arithmetic can cancel. It can also be
      merciless: Kant held that you must not lie even to a murderer asking where your friend is
      hiding.
    ru: >-
      Одни поступки обязательны, а другие недопустимы, к чему бы они ни привели. Иммануил Кант
      предлагал спросить себя: хочу ли я, чтобы по моему правилу жили все, и не превращаю ли кого-то
      всего лишь в средство? Такая этика не позволяет жертвовать человеком ни при каком подсчёте
      выгод. Но бывает и беспощадной: по Канту, нельзя лгать даже убийце, который спрашивает, где
      прячется ваш друг.
- slug: whistleblowing
  name: { en: Whistleblowing, ru: Разоблачение изнутри }
  explanation:
    en: >-
      Exposing wrongdoing inside the organisation or group you belong to. Research by Adam Waytz and
      colleagues suggests that the decision sets two real virtues against each other: people
      thinking about fairness are readier to report, and people thinking about loyalty are readier
      to keep quiet. That is why the same person can be a hero to the public and a traitor to
      everyone at work.
    ru: >-
      Человек предаёт огласке злоупотребления в организации или кругу, к которому принадлежит.
      Исследования Адама Уэйтца и его коллег показывают, что здесь сталкиваются две настоящие
      добродетели: кто думает о справедливости, скорее заговорит, а кто думает о верности своим,
      скорее промолчит. Поэтому один и тот же человек оказывается героем для публики и предателем
      для сослуживцев.
- slug: obedience-to-authority
  name: { en: Obedience to authority, ru: Подчинение авторитету }
  explanation:
    en: >-
      In Stanley Milgram’s best-known experiment, 26 of 40 volunteers gave a stranger the strongest
      electric shock because a scientist told them to continue. The shocks were fake. What this
      proves is disputed: obedience varied widely between versions, some participants doubted the
      setup, and many may have acted from faith in science. Still, refusing a confident superior is
      harder than most of us predict.
    ru: >-
      В самом известном опыте Стэнли Милгрэма 26 добровольцев из 40 по указанию учёного били
      незнакомца током, пока не дошли до предельного напряжения. На самом деле тока не было. О
      выводах спорят: результаты сильно менялись от варианта к варианту, некоторые участники
      подозревали инсценировку, а многими могла двигать вера в науку. И всё же отказать уверенному
      начальнику труднее, чем нам кажется.
- slug: white-lie
  name: { en: The white lie, ru: Ложь во спасение }
  explanation:
    en: >-
      A falsehood told to spare someone’s feelings: the soup is wonderful, he did not suffer, of
      course she asked about you. The philosopher Sissela Bok noticed that such lies look much more
      harmless to the teller than to the person deceived. A useful test is to swap places, and then
      to ask whose discomfort the lie really prevents, theirs or your own.
    ru: >-
      Неправда, сказанная, чтобы поберечь чужие чувства: суп чудесный, он совсем не мучился,
      конечно, она о тебе спрашивала. Философ Сиссела Бок заметила, что такая ложь кажется куда
      безобиднее тому, кто лжёт, чем тому, кого обманули. Полезно мысленно поменяться местами, а
      потом спросить себя, кого вы на самом деле избавляете от тяжёлой минуты: собеседника или себя.
- slug: informed-consent
  name: { en: Informed consent, ru: Информированное согласие }
  explanation:
    en: >-
      A yes counts only if the person understands what they are agreeing to, is able to decide and
      is free to refuse. The Nuremberg Code of 1947 made this the first rule of experiments on
      humans, and it now runs through all of medicine. The hard cases lie at the edges: children,
      unconscious patients, desperate volunteers, and choices that change the very person who made
      them.
    ru: >-
      Согласие чего-то стоит, только если человек понимает, на что идёт, способен решать и волен
      отказаться. Нюрнбергский кодекс 1947 года сделал это первым правилом опытов на людях, а
      сегодня оно принято во всей медицине. Труднее всего с пограничными случаями: детьми,
      пациентами без сознания, отчаявшимися добровольцами и решениями, после которых человек
      становится другим.
- slug: procedural-justice
  name: { en: Procedural justice, ru: Процедурная справедливость }
  explanation:
    en: >-
      Fairness in how a decision is reached: the same rules for all, honest evidence, an impartial
      judge and a chance to be heard. The psychologist Tom Tyler found that people are more willing
      to accept even a defeat when the process treated them fairly. The price is that rules strong
      enough to protect the innocent will sometimes let a guilty person walk away.
    ru: >-
      Справедливым должен быть сам путь к решению. Для этого нужны общие для всех правила, честные
      доказательства, беспристрастный судья и возможность высказаться. Психолог Том Тайлер показал,
      что люди легче принимают даже проигрыш, если разбирательство было честным. Но у этого есть
      цена: правила, которые надёжно защищают невиновных, время от времени позволяют уйти от ответа
      и виноватому.
- slug: identifiable-victim-effect
  name: { en: The identifiable victim effect, ru: Эффект опознаваемой жертвы }
  explanation:
    en: >-
      One child with a name and a face can move us more than thousands in a report. The economist
      Thomas Schelling pointed out how much more readily we pay to rescue a particular person than
      to prevent statistical deaths. In donation experiments the effect is modest, and some
      replications have not found it. The moral question remains: does the person in front of you
      have a stronger claim?
    ru: >-
      Один ребёнок с именем и лицом порой трогает сильнее, чем тысячи людей в сводке. Экономист
      Томас Шеллинг заметил, что за спасение конкретного человека мы платим охотнее, чем за снижение
      смертности. В опытах с пожертвованиями эффект невелик, а при повторных проверках
      обнаруживается не всегда. Но вопрос остаётся: больше ли мы должны тому, кто стоит перед нами?
- slug: scapegoating
  name: { en: Scapegoating, ru: Поиск козла отпущения }
  explanation:
    en: >-
      In an ancient ritual described in Leviticus, a community’s sins were laid on a goat, which was
      driven into the wilderness. Groups under strain do the same with people, usually someone
      different or unable to hit back. René Girard argued that turning on one victim really does
      restore unity for a while, and that it works only as long as the accusers sincerely believe
      their victim is guilty.
    ru: >-
      В древнем обряде из книги Левит грехи всего народа возлагали на козла и прогоняли его в
      пустыню. В тяжёлые времена так поступают и с людьми, выбирая непохожего или беззащитного. Рене
      Жирар считал, что общая травля и правда ненадолго сплачивает, но действует лишь до тех пор,
      пока гонители искренне верят в виновность своей жертвы.
- slug: moral-disengagement
  name: { en: Moral disengagement, ru: Отключение моральной ответственности }
  explanation:
    en: >-
      Albert Bandura’s term for the ways people do harm and go on thinking well of themselves. We
      point to a worthy goal, choose a softer word, compare ourselves with someone worse, pass
      responsibility upward or decide that the victim had it coming. Our standards remain intact and
      simply stop applying to this case. It usually happens in small steps, each easier than the
      last.
    ru: >-
      Так Альберт Бандура назвал приёмы, которые позволяют причинять вред и оставаться о себе
      хорошего мнения. Мы ссылаемся на высокую цель, подбираем слово помягче, сравниваем себя с
      теми, кто хуже, киваем на начальство или решаем, что жертва сама виновата. Принципы остаются
      на месте, просто к этому случаю они будто бы не относятся. И каждый следующий шаг даётся
      легче.
- slug: care-ethics
  name: { en: The ethics of care, ru: Этика заботы }
  explanation:
    en: >-
      Carol Gilligan and Nel Noddings argued that morality begins in relationships, with noticing
      what a particular person needs and responding. Where other theories look for a rule, this one
      asks who depends on you and who will be hurt. Early claims that women and men reason very
      differently found little support, but the philosophy endured. Its hardest question is how much
      of yourself you owe.
    ru: >-
      Кэрол Гиллиган и Нел Ноддингс утверждали, что мораль начинается с отношений: с умения
      заметить, что нужно конкретному человеку, и откликнуться. Там, где другие теории ищут правило,
      эта спрашивает, кто от вас зависит и кому будет больно. Мысль о резком различии женской и
      мужской морали почти не подтвердилась, но само учение прижилось. Его труднейший вопрос — где
      предел самоотдачи.
- slug: partiality
  name: { en: Partiality, ru: Предпочтение своих }
  explanation:
    en: >-
      May you put your own people first? William Godwin said that from a burning house you should
      rescue a great author before your own relative. Bernard Williams answered that a man who needs
      an argument before saving his wife has had one thought too many. Love seems to require
      favouritism, yet in a judge or an official we call the same impulse corruption.
    ru: >-
      Можно ли ставить своих выше чужих? Уильям Годвин уверял, что из горящего дома надо выносить
      великого писателя, даже если там остаётся ваш родственник. Бернард Уильямс возражал: если мужу
      нужны доводы, чтобы первой спасти жену, он уже рассуждает слишком много. Любви без
      предпочтения не бывает, но у судьи или чиновника тот же порыв называется кумовством.
- slug: forgiveness
  name: { en: Forgiveness, ru: Прощение }
  explanation:
    en: >-
      To forgive is to give up resentment while still holding that what was done was wrong. That
      makes it different from excusing or forgetting, and it need not mean trusting the person
      again. Philosophers disagree about whether it must be earned by remorse or can be a free gift,
      and whether anyone has the right to forgive on a victim’s behalf.
    ru: >-
      Простить — значит отказаться от обиды, по-прежнему считая поступок дурным. Этим прощение
      отличается от оправдания и забвения, и оно вовсе не обязывает снова доверять человеку.
      Философы спорят, нужно ли заслужить его раскаянием или можно получить в подарок, а ещё о том,
      вправе ли кто-нибудь прощать от имени пострадавшего.
- slug: retributive-justice
  name: { en: Retributive justice, ru: Справедливое возмездие }
  explanation:
    en: >-
      The idea that wrongdoers deserve punishment in proportion to what they did, even if it deters
      nobody and repairs nothing. It sets limits too: punish only the guilty, and no more than they
      have earned. Experiments suggest that people who cite deterrence still tend to sentence by
      what seems deserved. Critics ask whether adding one more person’s suffering to the world is
      just revenge with better manners.
    ru: >-
      Представление о том, что виновный заслуживает соразмерного наказания, даже если оно никого не
      остановит и ничего не исправит. Отсюда же и пределы: карать только виновных и не строже, чем
      они заслужили. Судя по экспериментам, люди говорят о предупреждении преступлений, а срок всё
      равно отмеряют по тяжести вины. Критики спрашивают, не та же ли это месть, только с хорошими
      манерами.
- slug: bystander-effect
  name: { en: The bystander effect, ru: Эффект свидетеля }
  explanation:
    en: >-
      John Darley and Bibb Latané found that a person is less likely to help when others are
      present: responsibility is spread thin, and everyone reads calm in everyone else’s face. The
      effect has limits. The famous report of 38 idle witnesses to a murder was exaggerated, and
      camera footage of real street conflicts shows someone stepping in about nine times out of ten.
    ru: >-
      Джон Дарли и Бибб Латане обнаружили, что при других людях человек реже приходит на помощь:
      ответственность делится на всех, а чужое бездействие успокаивает. Но эффект не всесилен.
      Знаменитая история о 38 равнодушных свидетелях убийства оказалась преувеличением, а на записях
      настоящих уличных конфликтов кто-нибудь вмешивается примерно в девяти случаях из десяти.
- slug: autonomy
  name: { en: Autonomy, ru: Автономия личности }
  explanation:
    en: >-
      From the Greek for living by one’s own laws: the right and the ability to be the author of
      your life. It includes making choices that others consider mistakes. Force violates it, and so
      does manipulation, which leaves you feeling free. But our desires are all shaped by family,
      culture and chance, so it can be hard to tell which of them are really ours.
    ru: >-
      В переводе с греческого — жизнь по собственному закону: право и способность быть автором своей
      судьбы. Сюда входит и право на выбор, который другие сочтут ошибкой. Автономию нарушают и
      принуждение, и манипуляция, при которой человек чувствует себя свободным. Правда, все наши
      желания сложились под влиянием семьи, среды и случая, и понять, какие из них действительно
      наши, непросто.
- slug: experience-machine
  name: { en: The experience machine, ru: Машина опыта }
  explanation:
    en: >-
      Robert Nozick imagined a machine that could give you any life you liked, indistinguishable
      from the real thing. Would you plug in for good? He expected us to refuse, showing that we
      value reality as well as happiness. Later studies complicate this: told that they are already
      inside such a machine, many people prefer to stay. Part of our love of reality may be love of
      the familiar.
    ru: >-
      Роберт Нозик придумал машину, которая дарит любую жизнь на выбор, неотличимую от настоящей.
      Подключились бы вы к ней навсегда? Он ожидал отказа: значит, кроме счастья, нам важна и
      подлинность. Позднейшие опросы усложнили картину: представив, что они уже внутри такой машины,
      многие предпочитают остаться. Возможно, наша любовь к реальности — отчасти любовь к
      привычному.
- slug: moral-circle
  name: { en: The moral circle, ru: Моральный круг }
  explanation:
    en: >-
      The boundary around those whose interests we think count. The historian William Lecky, and
      later Peter Singer, described it widening from family to tribe, nation, humanity and animals.
      It can also shrink quickly, as it does in war. Many arguments that seem to be about how to
      behave are really about who is inside: the enemy, the stranger, the unborn generation, the
      thinking machine.
    ru: >-
      Круг тех, с чьими интересами мы считаемся. Историк Уильям Лекки, а позже Питер Сингер описали,
      как он расширяется: от семьи к племени, народу, человечеству и животным. Но он может и быстро
      сузиться, например на войне. Многие споры о том, как поступить, на деле идут о том, кого в
      него впустить: врага, чужака, будущие поколения, мыслящую машину.
- slug: distributive-justice
  name: { en: Distributive justice, ru: Справедливое распределение }
  explanation:
    en: >-
      When there is not enough for everyone, who should get what? Equal shares, need, merit and
      prior ownership all sound fair, and they give different answers. John Rawls suggested choosing
      the rules without knowing which place in society would be yours. Robert Nozick objected that
      goods come with histories: what someone has honestly acquired is not ours to hand out.
    ru: >-
      Кому и сколько достанется, если на всех не хватает? Поровну, по нужде, по заслугам, по праву
      собственности — всё звучит справедливо, а ответы выходят разные. Джон Ролз предлагал выбирать
      правила, не зная, какое место в обществе выпадет вам. Роберт Нозик возражал: у любого блага
      есть история, и честно нажитое другим человеком мы раздавать не вправе.
- slug: civil-disobedience
  name: { en: Civil disobedience, ru: Гражданское неповиновение }
  explanation:
    en: >-
      Breaking a law openly and peacefully to protest against injustice. Henry David Thoreau refused
      a tax, Gandhi made salt, Rosa Parks kept her seat. In the classic view, accepting the penalty
      shows respect for law itself and separates the protester from an ordinary offender. The
      difficulty is that people whose cause you detest can appeal to conscience just as sincerely.
    ru: >-
      Открытое и мирное нарушение закона в знак протеста против несправедливости. Генри Торо
      отказался платить налог, Ганди добывал соль, Роза Паркс не уступила место в автобусе. Принято
      считать, что готовность понести наказание выражает уважение к праву и отличает протестующего
      от обычного нарушителя. Трудность в том, что на совесть столь же искренне ссылаются и те, чьи
      цели вам отвратительны.
- slug: supererogation
  name: { en: Beyond the call of duty, ru: Сверх долга }
  explanation:
    en: >-
      Philosophers call it supererogation: an act that is admirable to do, yet not wrong to leave
      undone, such as giving a stranger a kidney. J. O. Urmson argued that any account of morality
      needs room for such saints and heroes. The puzzle is why doing the best thing should be
      optional. Rescuers themselves often insist that they had no choice and did only what anyone
      should.
    ru: >-
      Есть поступки, которыми восхищаются, хотя за отказ от них никто бы не осудил: например, отдать
      почку незнакомцу. Философ Джеймс Урмсон доказывал, что в любой теории морали должно найтись
      место для святости и подвига. Загадка в том, почему лучший поступок необязателен. Сами герои
      часто уверяют, что выбора у них не было и так поступил бы каждый.
- slug: integrity
  name: { en: Integrity, ru: Верность себе }
  explanation:
    en: >-
      Staying true to the commitments that make you who you are, even when giving way would be
      useful. Bernard Williams imagined a chemist offered a job making weapons: if he refuses,
      someone keener will take it. Refusal improves nothing, yet it seems to matter whose hands do
      the work. The opposing worry is that keeping your own conscience spotless can be a vanity that
      others pay for.
    ru: >-
      Верность убеждениям, которые делают вас вами, даже когда уступить было бы полезнее. Бернард
      Уильямс приводил в пример химика, которого зовут разрабатывать оружие: откажется он — возьмут
      другого, более рьяного. Отказ ничего не улучшит, и всё же нам важно, чьими руками делается
      дело. Есть и обратное опасение: забота о чистоте своей совести бывает тщеславием, за которое
      расплачиваются другие.
