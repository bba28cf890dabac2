id: english-tales
title: Tales of Old England
translation: 英格兰民间故事
collection: european-tales
cover: {color: green, sprites: [boy, beanstalk]}
stories:
  - id: jack-and-beanstalk
    title: Jack and the Beanstalk
    translation: 杰克与豆茎
    level: long
    source: Jacobs, Jack and the Beanstalk
    scenes: |
      @ road boy cow old-man beans
      Jack and his mother were so poor that they had to sell their cow. | 杰克和妈妈太穷了，只好卖掉家里的奶牛。
      On the way to market, Jack met a strange old man. | 去集市的路上，杰克遇见一个古怪的老人。
      "I'll give you five magic beans for her," he said, and Jack agreed. | 老人说：“我用五颗魔豆换你的牛。”杰克答应了。
      @ cottage boy woman anger beans
      "Beans!" cried his mother, and she threw them out of the window. | “豆子！”妈妈大叫一声，把它们扔出了窗外。
      Jack went to bed with no supper. | 杰克没吃晚饭就上床了。
      @ farm boy surprise beanstalk
      In the morning, a huge beanstalk reached right up to the sky. | 早上，一根巨大的豆茎一直长到了天上。
      Jack climbed and climbed until he came to a castle. | 杰克爬呀爬，来到一座城堡前。
      A very tall woman gave him breakfast, but then the floor began to shake. | 一个高大的女人给他吃了早饭，这时地板震动起来。
      "Quick, hide!" she said. "It's my husband!" | 她说：“快躲起来！我丈夫回来了！”
      @ palace-hall boy gold giant zzz
      "Fee, fi, fo, fum!" roared the giant. "I smell a boy!" | 巨人吼道：“嘿，哈，嚯，哼！我闻到小孩的味儿了！”
      But he found nobody, so he counted his gold and fell asleep. | 可他谁也没找到，数着数着金币就睡着了。
      Jack took one bag and hurried home. | 杰克拿了一袋金币，赶紧回了家。
      @ cottage boy hen golden-egg woman
      When that was gone, he went up again. | 金币用完后，他又爬了上去。
      This time he brought back a hen that laid golden eggs. | 这回他带回一只会下金蛋的母鸡。
      @ sky boy harp giant anger
      The third time, he picked up a golden harp. | 第三次，他抱起了一把金竖琴。
      "Master, master!" it called, and the giant woke up. | 竖琴叫道：“主人，主人！”巨人醒了。
      Jack raced down the beanstalk, with the giant close behind. | 杰克飞快地滑下豆茎，巨人在后面紧追不放。
      @ farm boy axe beanstalk woman
      "Mother, bring the axe!" he shouted. | 他大喊：“妈妈，拿斧头来！”
      Chop, chop! Down came the beanstalk, and that was the end of the giant. | 咔！咔！豆茎倒了，巨人也完蛋了。
      Jack and his mother were never poor again. | 杰克和妈妈再也不受穷了。
  - id: dick-whittington
    title: Dick Whittington and His Cat
    translation: 迪克·惠廷顿和他的猫
    level: long
    source: Jacobs, Whittington and His Cat
    scenes: |
      @ road boy cat
      Dick Whittington heard that the streets of London were made of gold. | 迪克·惠廷顿听说，伦敦的街道是金子铺的。
      The poor boy walked all the way there, but he found only mud. | 这个穷孩子一路走到那里，看到的却只有泥巴。
      @ cottage boy cook anger merchant
      A kind merchant gave him a job in his kitchen. | 一位好心的商人让他在厨房里帮工。
      But the cook shouted at him all day, and mice ran over him all night. | 可白天厨子总骂他，夜里老鼠又在他身上乱跑。
      So he spent his only penny on a cat. | 他就用仅有的一个便士买了一只猫。
      @ beach boy tears cat ship
      One day, the merchant's ship was ready to sail. | 一天，商人的船要出海了。
      "Everyone in my house may send something to sell," he said. | 商人说：“家里每个人都可以捎点儿东西去卖。”
      Dick had nothing but his cat, so he sadly said goodbye to her. | 迪克只有那只猫，只好含泪跟她告别。
      @ road boy bell music
      Without her, life was so hard that he ran away. | 没有了猫，日子太难熬，他逃走了。
      As he rested on a hill, the city bells began to ring. | 他在山坡上歇脚时，城里的钟响了起来。
      "Turn again, Whittington, Lord Mayor of London!" they seemed to say. | 钟声好像在说：“回来吧，惠廷顿，伦敦的市长！”
      So he went back before the cook woke up. | 他便赶在厨子醒来前回去了。
      @ palace-hall cat mouse arab-king feast
      Far away, the ship's captain was having dinner with a king. | 在遥远的地方，船长正和一位国王吃饭。
      Suddenly hundreds of mice ran out and ate everything. | 忽然，几百只老鼠跑出来，把饭菜吃了个精光。
      The captain sent for the cat, and in a minute the room was clear. | 船长让人把猫抱来，一转眼，老鼠全没了。
      The king had never seen a cat, and he paid a fortune for her. | 国王从没见过猫，花了一大笔钱把她买下。
      @ village young-man chest merchant
      When the ship came home, the merchant called Dick from the kitchen. | 船回来后，商人把迪克从厨房里叫了出来。
      "All this is yours," he said. | 他说：“这些全是你的。”
      Dick gave presents to everyone, even the cook. | 迪克给每个人都送了礼物，连厨子也有份。
      And the bells were right, for he became Lord Mayor three times. | 钟声说得没错，他后来当了三任伦敦市长。
  - id: lazy-jack
    title: Lazy Jack
    translation: 懒杰克
    level: long
    source: Jacobs, Lazy Jack
    scenes: |
      @ cottage young-man woman coin
      Jack sat by the fire all day, until his mother sent him out to work. | 杰克整天坐在火炉边，妈妈终于把他赶出去干活。
      On Monday he earned a penny, but he dropped it in a stream. | 星期一，他挣了一个便士，却把它掉进了小溪。
      "You should have put it in your pocket," she said. | 妈妈说：“你应该把它放在口袋里。”
      "I'll do that next time," said Jack. | 杰克说：“下回我一定照办。”
      @ farm young-man milk-pail cow
      On Tuesday he earned a jug of milk, so he poured it into his pocket. | 星期二，他挣了一罐牛奶，就把它倒进了口袋。
      "You should have carried it on your head!" said his mother. | 妈妈说：“你应该把它顶在头上！”
      @ road young-man cheese sun
      On Wednesday he earned a soft cheese, so he carried it on his head. | 星期三，他挣了一块软奶酪，就把它顶在头上。
      It melted all over his hair. | 奶酪化了，糊了他一头。
      "You should have held it in your hands!" | “你应该用手捧着！”
      @ village young-man cat anger
      On Thursday he was given a cat, which did not want to be held. | 星期四，他得到一只猫，猫可不愿意让人捧着。
      "You should have led it home on a string!" | “你应该用绳子牵着！”
      @ road young-man rope meat
      On Friday he was given some meat, and he pulled it home through the dust. | 星期五，他得到一块肉，就用绳子拖着，沾了一路的土。
      "Oh, Jack! You should have carried it on your shoulders!" | “唉，杰克！你应该把它扛在肩上！”
      @ village young-man donkey young-woman
      On Saturday he was given a donkey. | 星期六，他得到了一头驴。
      It was not easy, but he got it onto his shoulders. | 他费了好大的劲，总算把驴扛了起来。
      He passed the house of a rich girl who had never laughed or spoken. | 他路过一户有钱人家，那家的姑娘从不笑，也不说话。
      She saw the donkey's legs waving in the air, and she burst out laughing. | 她看见驴子四脚朝天乱蹬，扑哧一声笑了出来。
      @ palace young-man young-woman heart woman
      "Who is that funny boy?" she asked, and her father cried for joy. | 她问：“那个有趣的小伙子是谁？”她爸爸高兴得哭了。
      Jack married her, and his mother came to live with them. | 杰克娶了她，还把妈妈也接来一起住。
  - id: teeny-tiny
    title: The Teeny-Tiny Woman
    translation: 小小老太太
    level: short
    source: Jacobs, Teeny-Tiny
    scenes: |
      @ village old-woman house
      A teeny-tiny woman goes for a walk. | 一个小小的老太太去散步。
      @ field old-woman bone
      She finds a teeny-tiny bone. | 她捡到一根小小的骨头。
      "This will make my teeny-tiny soup." | “正好煮一碗小小的汤。”
      @ night-cottage old-woman zzz bed bone
      She puts it away and goes to bed. | 她把骨头收好，上床睡觉。
      Then she hears a teeny-tiny voice. | 这时，她听见一个小小的声音。
      "Give me my bone!" | “还我骨头！”
      She hides her teeny-tiny head. | 她把小小的脑袋藏了起来。
      @ night-cottage old-woman surprise bone
      The voice gets a teeny-tiny bit louder. | 那声音大了一点点。
      "Give me my bone!" | “还我骨头！”
      She sits up in her teeny-tiny bed. | 她从小小的床上坐起来。
      And she shouts, "Take it!" | 大喊一声：“拿去吧！”
  - id: master-of-all-masters
    title: Master of All Masters
    translation: 主人中的主人
    level: medium
    source: Jacobs, Master of All Masters
    scenes: |
      @ cottage maid old-man
      A girl went to work for a funny old man. | 一个姑娘去给一位古怪的老先生干活。
      "In my house, I have my own names for things," he said. | 他说：“在我家，每样东西都有我起的名字。”
      "You must call me Master of All Masters." | “你得叫我‘主人中的主人’。”
      @ cottage old-man bed cat maid
      "This isn't a bed. It's my dreaming boat." | “这不叫床，叫‘做梦船’。”
      "That isn't a cat. She is White-Faced Whiskers." | “那不叫猫，叫‘白脸长胡子’。”
      @ cottage old-man fire bucket maid
      "Fire is hot dancing flower, and water is pond soup." | “火叫‘跳舞的热花’，水叫‘池塘汤’。”
      "And my house is High Top Mountain." | “我的房子叫‘高顶山’。”
      The girl learned them all. | 姑娘全都记住了。
      @ night-cottage maid surprise cat old-man
      That night, she came running. | 那天夜里，她急匆匆地跑来。
      "Master of All Masters, get out of your dreaming boat!" | “主人中的主人，快从做梦船上起来！”
      "White-Faced Whiskers has a hot dancing flower on her tail!" | “白脸长胡子的尾巴上沾了跳舞的热花！”
      "Get some pond soup, quickly!" | “快去弄点儿池塘汤！”
      "Or High Top Mountain will be all hot dancing flowers!" | “不然高顶山就全是跳舞的热花啦！”
      "What?" said the old man. | 老先生说：“你说什么？”
  - id: magpies-nest
    title: The Magpie's Nest
    translation: 喜鹊教搭窝
    level: medium
    source: Jacobs, The Magpie's Nest
    scenes: |
      @ forest magpie blackbird owl pigeon
      Long ago, only the magpie could build a good nest. | 很久以前，只有喜鹊会搭漂亮的窝。
      So the other birds came to her for a lesson. | 别的鸟儿都来向她请教。
      @ forest magpie nest bird
      "First, make a round cake of mud," she said. | 她说：“先用泥做一个圆饼。”
      "Oh, I see!" said the thrush, and he flew away. | “哦，我懂了！”画眉说完就飞走了。
      @ forest magpie sticks blackbird owl
      "Then put sticks around it." | “再在周围放上树枝。”
      "Now I know!" said the blackbird, and off he went. | “这下我会了！”乌鸫也飞走了。
      "Add more mud." "That's easy," said the owl, and left. | “再抹一层泥。”“这容易。”猫头鹰也走了。
      @ forest magpie feather sparrow
      The sparrow left before she put in the soft feathers. | 还没等她铺上软羽毛，麻雀也走了。
      @ forest magpie anger nest pigeon
      At last she looked up, and only the pigeon was there. | 最后她抬头一看，只剩下鸽子了。
      He had not listened to a word. | 而鸽子一个字也没听。
      "I will never teach again!" said the magpie. | 喜鹊说：“我再也不教了！”
      That is why every bird builds a different kind of nest. | 所以，每种鸟搭的窝都不一样。
  - id: cap-o-rushes
    title: Cap of Rushes
    translation: 灯芯草帽
    level: long
    source: Jacobs, Cap o' Rushes
    scenes: |
      @ palace-hall young-woman merchant salt
      A rich man asked his three daughters, "How much do you love me?" | 一个富翁问三个女儿：“你们有多爱我？”
      "As I love my life," said the first. | 大女儿说：“像爱我的生命一样。”
      "More than all the world," said the second. | 二女儿说：“胜过爱全世界。”
      "As meat loves salt," said the youngest. | 小女儿说：“像肉离不开盐一样。”
      "Then you don't love me at all!" he shouted, and he sent her away. | 父亲大吼：“那你根本就不爱我！”把她赶了出去。
      @ pond young-woman reeds
      She made a coat and cap of rushes to hide her fine clothes. | 她用灯芯草编了斗篷和帽子，遮住漂亮的衣服。
      Then she found work washing pots, and everyone called her Cap of Rushes. | 她找到一份刷锅的活儿，大家都叫她“灯芯草帽”。
      @ palace-hall young-woman prince ring music
      Three times, she took off the rushes and went secretly to a dance. | 她三次脱下草衣，偷偷去参加舞会。
      Her master's son would dance with nobody else, and he gave her a ring. | 主人的儿子只肯跟她跳舞，还送给她一枚戒指。
      But she always slipped away, and he fell ill from missing her. | 可她每次都悄悄溜走，他想她想得病倒了。
      @ cottage young-woman porridge ring prince
      So she made him some porridge and dropped the ring in. | 她就给他熬了一碗粥，把戒指放了进去。
      "Who made this?" he cried, and then she took off her cap. | 他叫道：“这是谁做的？”她便摘下了草帽。
      @ cottage young-woman cook salt
      Everyone was asked to the wedding, and her father was one of the guests. | 婚礼请了所有的人，她的父亲也是客人之一。
      "Put no salt in any of the food," she told the cook. | 她对厨子说：“所有的菜里都别放盐。”
      @ palace-hall merchant tears feast young-woman
      The dinner tasted of nothing, and suddenly the old man began to cry. | 饭菜一点儿味道也没有，老人忽然哭了起来。
      "I had a daughter who loved me as meat loves salt," he said. | 他说：“我有个女儿，她说爱我就像肉离不开盐。”
      "Now I see that she loved me best, and I have lost her." | “现在我才明白她最爱我，可我已经失去她了。”
      @ palace-hall merchant heart young-woman prince
      "No, Father, here she is," said the bride, and she put her arms around him. | “不，爸爸，她就在这儿。”新娘说着，抱住了他。
  - id: pedlar-of-swaffham
    title: The Pedlar's Dream
    translation: 小贩的梦
    level: long
    source: Jacobs, The Pedlar of Swaffham
    scenes: |
      @ night-cottage traveller zzz dog bed
      In a small English town lived a poor pedlar, who sold things from door to door. | 英国的一个小镇上住着个穷小贩，靠走街串巷卖东西过活。
      One night, he heard a voice in a dream. | 一天夜里，他在梦中听见一个声音。
      "Go to London Bridge, and you will hear good news." | “到伦敦桥去，你会听到好消息。”
      He had the same dream three times. | 同样的梦，他一连做了三回。
      @ road traveller dog
      So he called his dog and walked a hundred miles to London. | 于是他叫上狗，走了一百英里来到伦敦。
      @ river traveller dog bridge
      He stood on the bridge all day, but nobody spoke to him. | 他在桥上站了一整天，没有一个人理他。
      He stood there a second day, and a third. | 他又站了第二天、第三天。
      His bread was gone, and he felt very foolish. | 面包吃完了，他觉得自己真傻。
      @ market traveller dog merchant question
      At last a shopkeeper came out. | 终于，一个店老板走了出来。
      "You don't buy and you don't sell," he said. "What are you doing here?" | 他说：“你不买也不卖，在这儿干什么？”
      "A dream told me to come," said the pedlar. | 小贩说：“是一个梦让我来的。”
      The man laughed until his face was red. | 老板笑得脸都红了。
      @ market traveller surprise merchant
      "Why, I dreamed of gold under an oak tree, behind a pedlar's house in Swaffham!" | “我还梦见斯沃弗姆一个小贩的屋后，橡树底下埋着金子呢！”
      "But do you think that I'm silly enough to go there?" | “可你以为我会傻到跑那儿去吗？”
      "I don't even know where it is." | “我连那地方在哪儿都不知道。”
      "Go home, my friend." | “回家去吧，朋友。”
      "Thank you," said the pedlar. "I will." | 小贩说：“谢谢，我这就回去。”
      @ garden traveller tree pot-of-gold dog
      He hurried home to Swaffham and dug under his own oak tree. | 他赶回斯沃弗姆，在自家的橡树下挖了起来。
      There was a great pot, full of gold! | 那里果真有一大罐金子！
      @ village traveller dog heart house
      He used it to help the whole town. | 他用这些钱帮助了全镇的人。
      You can still see him there today, carved in wood with his dog. | 直到今天，那里还有他和小狗的木雕像呢。
  - id: three-wishes-sausage
    title: The Sausage Wish
    translation: 三个愿望
    level: medium
    source: Jacobs, The Three Wishes
    scenes: |
      @ forest woodcutter tree fairy
      A woodcutter was about to cut down an old oak. | 樵夫正要砍一棵老橡树。
      "Please don't!" said a fairy. "It's my home." | 一位仙子说：“请别砍！这是我的家。”
      He put down his axe, so she gave him three wishes. | 他放下了斧头，仙子就许给他三个愿望。
      @ cottage woodcutter meat woman
      When he got home, supper was not ready. | 他回到家，晚饭还没做好。
      "I wish I had a sausage," he sighed. | 他叹了口气：“真希望有根香肠。”
      Down the chimney came a big, fat sausage! | 一根又粗又大的香肠从烟囱里掉了下来！
      @ cottage woodcutter surprise woman anger
      "You wasted a wish on that?" cried his wife. | 妻子叫道：“你就这样浪费了一个愿望？”
      "I wish it was stuck on your nose!" | “真希望它长到你鼻子上！”
      And so it was. | 香肠真的长了上去。
      They pulled and pulled, but it would not come off. | 他们拽呀拽，怎么也拽不下来。
      @ cottage woodcutter tears woman gold
      "We could still wish for gold," she said. | 妻子说：“我们还可以要金子。”
      "With this nose?" said the man. "I wish it was off!" | 樵夫说：“顶着这样的鼻子？我只希望它掉下来！”
      @ cottage woodcutter meat woman heart
      So they got no gold, but they had a fine supper. | 他们没得到金子，不过晚饭吃得挺香。
  - id: gotham-cuckoo
    title: A Fence for the Cuckoo
    translation: 给布谷鸟围篱笆
    level: short
    source: Merry Tales of Gotham, Of Hedging a Cuckoo
    scenes: |
      @ meadow farmer man cuckoo bush
      The people of Gotham love spring. | 戈瑟姆村的人喜欢春天。
      Spring always comes with the cuckoo. | 春天总是跟布谷鸟一起来。
      "Let's keep her here all year!" | “我们把她留上一整年吧！”
      @ meadow farmer fence cuckoo fence
      They build a fence around her bush. | 他们在她的树丛周围修起篱笆。
      "Now you must stay and sing," they say. | 他们说：“这下你得留下唱歌了。”
      @ sky cuckoo music
      "Cuckoo!" says the bird, and she flies away. | “布谷！”鸟儿叫了一声，飞走了。
      @ meadow farmer question man fence
      The people look at their fence. | 大家望着篱笆。
      "We didn't make it high enough," they say. | 他们说：“都怪我们修得不够高。”
  - id: gotham-fishermen
    title: The Twelve Fishermen
    translation: 十二个渔夫
    level: medium
    source: Merry Tales of Gotham, Of Counting
    scenes: |
      @ river fisherman fisherman fish
      Twelve men of Gotham went fishing. | 十二个戈瑟姆村的人去钓鱼。
      "Let's make sure that nobody fell in," said one. | 一个人说：“我们数数，看有没有人掉进河里。”
      He counted the others, but he forgot himself. | 他数了别人，却忘了数自己。
      "Only eleven!" | “只有十一个！”
      @ river fisherman tears fisherman tears
      Each man counted, and each man got eleven. | 每个人都数了一遍，每个人都数出十一个。
      "One of us is lost!" they cried. "Poor man!" | 他们哭喊着：“我们少了一个人！真可怜啊！”
      They ran up and down the river, looking for him. | 他们沿着河跑来跑去地找。
      @ river fisherman traveller horse
      A traveller rode by and asked what was wrong. | 一个过路人骑马经过，问出了什么事。
      "What will you give me if I find him?" he said. | 他说：“我要是找到他，你们给我什么？”
      "All our money!" | “我们所有的钱！”
      @ road fisherman heart traveller purse
      He tapped each man on the shoulder and counted aloud. | 他挨个儿拍着他们的肩膀，大声数。
      "Ten, eleven, and here is twelve!" | “十，十一，这是第十二个！”
      "Thank you, sir!" they cried. "You have found our dear friend!" | 他们叫道：“谢谢您，先生！您找到了我们的好朋友！”
  - id: king-john-and-abbot
    title: King John's Three Questions
    translation: 约翰王的三个问题
    level: long
    source: Jacobs, King John and the Abbot of Canterbury
    scenes: |
      @ palace-hall king anger judge
      King John heard that the Abbot of Canterbury lived better than he did. | 约翰王听说，坎特伯雷修道院的院长过得比他还阔气。
      "Answer three questions," he said angrily, "or you will lose everything." | 他生气地说：“回答我三个问题，不然你就一无所有。”
      "First, how much am I worth?" | “第一，我值多少钱？”
      "Second, how fast can I ride around the world?" | “第二，我骑马绕世界一圈要多久？”
      "Third, what am I thinking?" | “第三，我正在想什么？”
      @ road judge tears horse
      The abbot had three weeks to find the answers. | 院长有三个星期的时间去找答案。
      He asked at every great school, but nobody could help him. | 他问遍了有名的学府，谁也帮不了他。
      @ meadow judge shepherd sheep
      On his way home, he met his shepherd. | 回家的路上，他遇见了自己的牧羊人。
      "Cheer up, sir," said the man. "People say that we look alike." | 牧羊人说：“别发愁，老爷，人们都说咱俩长得像。”
      "Lend me your clothes, and I will go for you." | “把衣服借给我，我替您去。”
      @ palace-hall shepherd robe king coin
      "Well, how much am I worth?" asked the king. | 国王问：“说吧，我值多少钱？”
      "Twenty-nine silver coins," said the shepherd. | 牧羊人说：“二十九个银币。”
      "The King of Heaven was sold for thirty, and you must be worth one less." | “天国之王才卖了三十个，您总得少一个吧。”
      The king had to laugh. | 国王忍不住笑了。
      @ palace shepherd king horse sun
      "And how fast can I ride around the world?" | “那我骑马绕世界一圈要多久？”
      "Get up with the sun and ride beside it, and you'll need just one day." | “您和太阳一同起身，一路跟着它，一天就够了。”
      @ palace-hall shepherd king surprise
      "Very good! But what am I thinking?" | “很好！可我正在想什么呢？”
      "You think that I am the abbot," he said, "but I am only his shepherd." | 他说：“您在想我是院长，可我只是他的牧羊人。”
      @ palace shepherd purse king heart
      The king laughed so much that he offered to make him abbot. | 国王笑得前仰后合，要让他来当院长。
      "No, thank you. I can't read or write." | “不了，谢谢，我不识字。”
      So he went home with a purse of gold and a pardon for his master. | 于是他带着一袋金币，还有给主人的赦免令，回家去了。
  - id: pot-of-brains
    title: A Pot of Brains
    translation: 一罐聪明
    level: long
    source: Jacobs, A Pottle o' Brains
    scenes: |
      @ cottage young-man pot old-woman
      A foolish young man went to a wise woman to buy a pot of brains. | 一个傻小子去找聪明的老婆婆，想买一罐聪明。
      "First you must answer a riddle," she said. | 老婆婆说：“你得先猜个谜语。”
      "What runs without feet?" | “什么东西没有脚却会跑？”
      He scratched his head, but nothing came out. | 他直挠头，什么也想不出来。
      @ road young-man question
      He came back another day, and she asked, "What is yellow and shining, but isn't gold?" | 改天他又来了，老婆婆问：“什么东西黄澄澄、亮闪闪，却不是金子？”
      He did not know that either, and he sat down by the road and cried. | 他还是不知道，就坐在路边哭了起来。
      @ road young-man tears maid
      A girl from the village stopped to ask what was wrong. | 村里的一个姑娘停下来，问他怎么了。
      "I have no brains, and nobody to look after me," he said. | 他说：“我没有脑子，也没人照顾我。”
      "I don't mind looking after you," she said. | 姑娘说：“我倒愿意照顾你。”
      He had a kind heart, and before long they were married. | 他心地善良，不久两人就结了婚。
      @ river young-man maid sun
      One day, he told her about the riddles. | 一天，他把谜语讲给她听。
      "Why, water runs without feet," she said, "and the sun is yellow and shining." | 她说：“这还不简单，水没有脚却会跑，太阳黄澄澄、亮闪闪。”
      @ cottage young-man maid old-woman
      They went to the wise woman together, and he gave both answers. | 他们一起去找老婆婆，他把两个答案都说了。
      "One more," she said. "What has no legs, then two legs, then four?" | 老婆婆说：“还有一个：什么东西先没有腿，再有两条，最后有四条？”
      "A tadpole," whispered his wife. | 妻子小声说：“蝌蚪。”
      "A tadpole!" he said. "Now, where is my pot of brains?" | 他说：“蝌蚪！好了，我的那罐聪明呢？”
      @ village young-man heart maid old-woman
      "You have it already," said the wise woman. | 老婆婆说：“你已经得到啦。”
      He looked in all his pockets. | 他把口袋翻了个遍。
      "It's in your wife's head," she laughed, "and you were wise enough to listen to her." | 老婆婆笑道：“就在你妻子的脑袋里，你肯听她的，就够聪明了。”
  - id: hedley-kow
    title: The Lucky Old Woman
    translation: 总觉得走运的老奶奶
    level: medium
    source: Jacobs, The Hedley Kow
    scenes: |
      @ road old-woman pot-of-gold
      A cheerful old woman found a pot full of gold. | 一位乐呵呵的老奶奶捡到满满一罐金子。
      "How lucky I am!" she said, and dragged it along. | “我真走运！”她说着，拖起罐子就走。
      @ road old-woman coin
      When she looked back, it had turned into silver. | 她回头一看，金子变成了银子。
      "Even better! Silver is easier to keep safe." | “更好了！银子不那么招贼。”
      @ field old-woman anchor
      Next time she looked, it was iron. | 再回头，银子变成了铁。
      "Lovely! I can sell that with no trouble." | “太好了！铁卖起来不费事。”
      @ village old-woman rock fence
      At her gate, it was only a stone. | 到了家门口，铁变成了一块石头。
      "Just what I need to hold the gate open!" | “我正缺块石头顶门呢！”
      @ night-village old-woman surprise donkey
      Suddenly the stone grew four legs, long ears and a tail. | 忽然，石头长出了四条腿、长耳朵和尾巴。
      It kicked up its heels and ran off, laughing. | 它尥着蹶子，大笑着跑了。
      It was the Hedley Kow, who loved playing tricks! | 原来是爱捉弄人的海德利精灵！
      @ night-cottage old-woman heart fire
      "Well!" she said. "To think that I saw him myself!" | 她说：“哎呀！我竟然亲眼见到了他！”
      "I must be the luckiest woman in the village." | “我准是全村最走运的人。”
  - id: stars-in-the-sky
    title: The Stars in the Sky
    translation: 天上的星星
    level: medium
    source: Jacobs, The Stars in the Sky
    scenes: |
      @ night-village little-girl star star
      A little girl wanted the stars to play with. | 一个小女孩想要天上的星星来玩。
      So one night, she went to find them. | 一天晚上，她出门去找星星。
      @ night-pond little-girl star
      "They come to swim in me," said the pond. | 池塘说：“它们常来我这儿游泳。”
      She swam and swam, but she could not catch one. | 她游啊游，一颗也没捉到。
      @ night-forest little-girl fairy elf
      "Ask Four Feet to take you to No Feet," said the fairies. | 仙子们说：“请‘四只脚’带你去找‘没有脚’。”
      "Then climb the stairs without steps." | “再爬上没有台阶的楼梯。”
      @ beach little-girl horse big-fish
      Four Feet was a horse, who carried her to the sea. | “四只脚”是一匹马，它把她驮到海边。
      No Feet was a fish, who carried her over the water. | “没有脚”是一条鱼，它带她渡过大海。
      @ night-sky little-girl rainbow star
      And the stairs without steps were a rainbow! | 没有台阶的楼梯原来是彩虹！
      She climbed and climbed, and reached out her hand. | 她爬呀爬，伸出了小手。
      Then she slipped, and down she fell. | 忽然脚下一滑，她掉了下去。
      @ cottage little-girl surprise bed
      Bump! She was on the floor beside her own bed. | 咚！她躺在自己床边的地板上。
      And it was morning. | 天已经亮了。
  - id: buried-moon
    title: The Buried Moon
    translation: 被埋起来的月亮
    level: long
    source: Jacobs, The Buried Moon
    scenes: |
      @ night-pond moon reeds
      Long ago, the marsh was full of dark, creeping things. | 很久以前，沼泽里到处是在暗处爬行的怪东西。
      When the Moon shone, they hid, and people could walk home safely. | 月亮一照，它们就躲起来，人们便能平安回家。
      But on dark nights, they came out. | 可到了没有月亮的夜晚，它们就出来了。
      "I must see this for myself," said the Moon. | 月亮说：“我得亲自去看看。”
      @ night-pond fairy stump reeds
      She covered her shining hair with a black hood and came down. | 她用黑兜帽遮住发光的头发，来到了人间。
      Her foot slipped, and a twisted tree caught her by the arms. | 她脚下一滑，一棵歪扭的树缠住了她的胳膊。
      @ night-pond fairy sparkles traveller
      Then she heard a lost man crying for help. | 这时，她听见一个迷路的人在呼救。
      He was walking straight towards the deep water. | 他正朝着深水走去。
      She shook her head until her hood fell back and her light shone out. | 她使劲摇头，把兜帽甩开，光芒照了出来。
      The man saw the path and ran home. | 那人看清了路，跑回了家。
      @ night-pond ghost rock ghost
      But the dark things pushed her under the water and put a stone on top. | 怪东西们却把她按进水里，压上了一块大石头。
      Night after night, no Moon came. | 一夜又一夜，月亮再也没有出来。
      @ night-cottage traveller idea farmer old-woman
      The people were afraid to leave their fires. | 人们都不敢离开火炉了。
      Then the man remembered the light that had saved him. | 这时，那个人想起了救过他的那道光。
      "Go there together," said a wise woman, "and do not speak a word." | 一位聪明的老婆婆说：“你们一起去，一句话也别说。”
      @ night-pond traveller farmer rock stump
      They walked into the marsh, with cold fingers pulling at their coats. | 他们走进沼泽，总有冰冷的手指拉扯他们的衣角。
      They found the stone and lifted it with all their strength. | 他们找到那块石头，用尽全力把它抬了起来。
      For a moment, a beautiful face smiled up at them. | 一张美丽的脸朝他们微微一笑。
      @ night-village traveller farmer moon
      Then the Moon was back in the sky, brighter than ever. | 转眼间，月亮回到了天上，比从前更亮了。
      She still shines her best over the marsh, to thank them. | 直到今天，她照着那片沼泽时总是格外明亮，为的是感谢他们。
  - id: king-of-cats
    title: The King of the Cats
    translation: 猫王
    level: medium
    source: Jacobs, The King o' the Cats
    scenes: |
      @ night-cottage old-man old-woman black-cat
      An old woman and her cat, Tom, sat by the fire. | 老太太和她的猫汤姆坐在火炉边。
      Suddenly her husband ran in. | 忽然，她的丈夫跑了进来。
      "Who is Tommy Tildrum?" he cried. | 他喊道：“谁是汤米·蒂尔德伦？”
      The cat opened one eye. | 猫睁开了一只眼睛。
      @ night-forest black-cat box crown black-cat
      "I saw nine black cats on the road," said the man. | 老头说：“我在路上看见九只黑猫。”
      "They carried a little box with a gold crown on top." | “他们抬着一个小匣子，上面放着金王冠。”
      "At every third step, they all said miaow." | “每走三步，就一齐喵一声。”
      @ night-cottage old-man old-woman black-cat surprise
      "Miaow!" said Tom. | 汤姆叫道：“喵！”
      "Yes, just like that! Then one of them spoke to me." | “对，就是这样！后来有一只对我说话了。”
      "He said, 'Tell Tommy Tildrum that the old king is dead.'" | “他说：‘告诉汤米·蒂尔德伦，老国王死了。’”
      "Look at our Tom!" screamed his wife. | 妻子尖叫：“快看我们的汤姆！”
      @ night-cottage black-cat crown old-woman surprise
      The cat was standing up on his back legs. | 那只猫用两条后腿站了起来。
      "What?" he said. "Then I am King of the Cats!" | 他说：“什么？那我就是猫王了！”
      He shot up the chimney and was never seen again. | 他嗖地蹿上烟囱，从此再没露过面。
  - id: sword-in-stone
    title: The Sword in the Stone
    translation: 石中剑
    level: long
    source: Malory, Le Morte d'Arthur Book 1
    scenes: |
      @ village boy sword rock wizard
      The King of England had died, and nobody knew that he had a son. | 英格兰的国王去世了，谁也不知道他有个儿子。
      The lords fought for years about who should rule. | 贵族们为了王位争斗了许多年。
      So Merlin the wizard called them all to London. | 于是，魔法师梅林把他们都召到了伦敦。
      @ snow knight sword rock soldier
      There they found a great stone with a sword stuck in it. | 他们看见一块大石头，上面插着一把剑。
      Golden letters said, "Whoever pulls out this sword is the true king." | 上面的金字写着：“拔出此剑者，即为真正的国王。”
      The strongest men pulled and pulled, but it did not move. | 最强壮的人拔了又拔，剑却纹丝不动。
      @ road knight horse boy old-man
      On New Year's Day, there was a contest for knights. | 新年那天，骑士们要比武。
      Sir Ector came with his son Kay and young Arthur, whom he had brought up. | 埃克特爵士带来了儿子凯，还有他养大的少年亚瑟。
      "I've forgotten my sword!" cried Kay. "Run and get it, Arthur!" | 凯叫道：“我忘带剑了！亚瑟，快跑回去拿！”
      @ snow boy idea sword rock
      But the house was locked. | 可是屋门锁着。
      On his way back, Arthur noticed a sword in a stone. | 往回走时，亚瑟看见石头上插着一把剑。
      "I'll just borrow that one," he thought, and it slid out like a knife from butter. | 他想：“就借这把用用吧。”剑像从黄油里抽刀一样滑了出来。
      @ village boy sword knight old-man
      Sir Ector turned pale. "Where did you get this?" | 埃克特爵士脸色一变：“这是从哪儿来的？”
      "I'm sorry," said Arthur. "I'll put it back." | 亚瑟说：“对不起，我这就放回去。”
      He put it back, and nobody else could move it. | 他把剑插了回去，别人还是谁也拔不动。
      Then he pulled it out again, in front of them all. | 他当着所有人的面，又把它拔了出来。
      @ palace boy crown wizard knight
      "This is the old king's son," said Merlin. "I hid him to keep him safe." | 梅林说：“他就是老国王的儿子，为了保护他，我把他藏了起来。”
      Everyone knelt down in the snow. | 众人都在雪地里跪了下来。
      And Arthur promised to be fair to rich and poor, all the days of his life. | 亚瑟发誓，一生都要公正地对待富人和穷人。
  - id: robin-hood-and-little-john
    title: Robin Hood and Little John
    translation: 罗宾汉和小约翰
    level: medium
    source: Child Ballads, Robin Hood and Little John
    scenes: |
      @ river hunter bridge woodcutter
      Robin Hood came to a narrow bridge in the forest. | 罗宾汉来到森林里的一座独木桥前。
      A very tall stranger stepped on from the other side. | 一个高大的陌生人从对面走上了桥。
      "Go back," said Robin. "I was here first." | 罗宾汉说：“退回去，是我先来的。”
      "Go back yourself," said the stranger. | 陌生人说：“你才该退回去。”
      @ river hunter sticks woodcutter anger
      Robin had a bow, but the man had only a stick. | 罗宾汉有弓，那人却只有一根棍子。
      So Robin cut a stick, too, to make it fair. | 为了公平，罗宾汉也砍了一根棍子。
      They fought for an hour. Then, splash! | 他们打了一个钟头。突然，扑通！
      @ river hunter dizzy fish woodcutter
      "Where are you now, my friend?" called the stranger. | 陌生人喊：“朋友，你在哪儿呢？”
      "With the fish!" laughed Robin. "You win!" | 罗宾汉笑道：“跟鱼在一起呢！你赢了！”
      "Come and join my merry men. What's your name?" | “来加入我们这群好汉吧。你叫什么？”
      "John Little." | “约翰·利特尔，就是‘小’的意思。”
      @ forest hunter woodcutter feast
      "As you're so big, we'll call you Little John!" | “你个子这么大，我们就叫你小约翰吧！”
      They were best friends for the rest of their lives. | 他们成了一辈子最好的朋友。
  - id: robin-hood-golden-arrow
    title: Robin Hood and the Golden Arrow
    translation: 罗宾汉和金箭
    level: long
    source: Child Ballads, Robin Hood and the Golden Arrow
    scenes: |
      @ forest hunter bow judge anger
      Robin Hood lived in the forest and took from the rich to help the poor. | 罗宾汉住在森林里，劫富济贫。
      The Sheriff of Nottingham could never catch him. | 诺丁汉的郡长怎么也抓不到他。
      @ palace-hall judge idea soldier
      At last the Sheriff had an idea. | 郡长终于想出一个主意。
      "I'll hold a shooting match, with a golden arrow as the prize," he said. | 他说：“我来办一场射箭比赛，奖品是一支金箭。”
      "Robin is too proud to stay away." | “罗宾汉那么好胜，一定会来。”
      @ forest hunter woodcutter
      "It's a trap," said one of Robin's men. | 罗宾汉的一个伙伴说：“这是个圈套。”
      "Of course it is," said Robin. "So we'll leave our green coats at home." | 罗宾汉说：“当然是，所以我们把绿衣服留在家里。”
      @ market judge question soldier poor-man
      On the day, soldiers searched the crowd for men in green. | 比赛那天，士兵们在人群里搜寻穿绿衣的人。
      They saw men in blue, brown and yellow, and one ragged beggar. | 他们只看见穿蓝的、棕的、黄的，还有一个破衣烂衫的乞丐。
      "So Robin Hood is afraid to come," said the Sheriff. | 郡长说：“看来罗宾汉不敢来了。”
      @ field poor-man bow target soldier
      One by one, the archers shot, and the target was moved farther away. | 弓箭手一个个上场，靶子越挪越远。
      The Sheriff's best man hit very near the middle. | 郡长手下最好的射手，射得离靶心只差一点儿。
      Then the beggar stepped up, and his arrow flew right into the centre. | 这时乞丐走上前，一箭正中靶心。
      The whole crowd jumped up and cheered. | 全场的人都跳起来欢呼。
      @ market poor-man trophy judge
      "You shoot better than that coward Robin Hood!" said the Sheriff. | 郡长说：“你比那个胆小鬼罗宾汉射得还好！”
      "Just about the same, I think," said the beggar, and he took the prize. | “我看也就差不多吧。”乞丐说着，领走了奖品。
      @ palace-hall judge anger letter feast
      That evening, an arrow flew through the Sheriff's window and landed in his dinner. | 那天晚上，一支箭飞进郡长的窗户，扎在他的晚餐上。
      A note was tied to it. | 箭上系着一张纸条。
      "Thank you for the golden arrow," it said. "Your friend, Robin Hood." | 上面写着：“多谢你的金箭。你的朋友，罗宾汉。”
  - id: alfred-and-cakes
    title: King Alfred and the Cakes
    translation: 阿尔弗雷德大王和烤饼
    level: medium
    source: Baldwin, King Alfred and the Cakes
    scenes: |
      @ forest king stick-house woman
      King Alfred had lost a battle and was hiding. | 阿尔弗雷德大王打了败仗，正在四处躲藏。
      Tired and hungry, he knocked at a poor woman's door. | 他又累又饿，敲开了一个穷苦女人的门。
      She did not know who he was. | 女人不知道他是谁。
      @ cottage king flatbread fire woman
      "You can have supper if you watch my cakes," she said. | 她说：“你替我看着烤饼，就有晚饭吃。”
      Then she went out to milk the cow. | 说完她就出去挤牛奶了。
      @ cottage king thought fire flatbread
      Alfred began to think about how to save his people. | 阿尔弗雷德思考起怎样才能拯救百姓。
      He did not even notice the smoke. | 连冒烟了他都没发觉。
      @ cottage king woman anger flatbread
      "You lazy man!" cried the woman. "They're all burned!" | 女人大叫：“你这个懒汉！饼全烤焦了！”
      "You're ready to eat, but not to work!" | “光想着吃，不想干活！”
      @ cottage king woman surprise soldier
      Just then, a soldier came in and said, "My king!" | 就在这时，一个士兵进来喊道：“国王陛下！”
      The woman was very frightened. | 女人吓坏了。
      "You were right," said Alfred. "I promised, and I forgot." | 阿尔弗雷德说：“你骂得对，我答应了却没做到。”
      Soon afterwards, he won back his country. | 不久以后，他夺回了自己的国家。
  - id: canute-and-sea
    title: King Canute and the Sea
    translation: 克努特国王和大海
    level: medium
    source: Baldwin, King Canute on the Seashore
    scenes: |
      @ palace-hall king judge knight
      King Canute's men praised him all day long. | 克努特国王的大臣们整天奉承他。
      "You are the greatest king alive," they said. | 他们说：“您是世上最伟大的国王。”
      "Everything in the world obeys you." | “天下万物都听您的。”
      "Everything?" said the king. "Then carry my chair to the beach." | 国王说：“万物？那就把我的椅子搬到海边去。”
      @ beach king throne wave judge
      He sat down close to the water and raised his hand. | 他紧挨着海水坐下，举起一只手。
      "Sea, stop! Do not wet my feet!" | “大海，停下！不许打湿我的脚！”
      A little wave ran over his shoes. | 一个小浪头漫过了他的鞋。
      "Go back, I say!" | “我命令你退回去！”
      @ beach king wave judge surprise
      A bigger wave splashed his knees. | 一个更大的浪溅到了他的膝盖上。
      Soon all his men were standing in the cold water. | 不一会儿，大臣们全站在了冰凉的海水里。
      @ beach king judge knight crown
      "It doesn't seem to be listening," said Canute. | 克努特说：“它好像不听我的嘛。”
      "A king is only a man. Please remember that." | “国王也只是个凡人，请你们记住。”
      They walked home in wet socks and never said it again. | 大臣们穿着湿袜子走回去，再也不说那种话了。
  - id: tulip-fairies
    title: The Tulip Fairies
    translation: 郁金香仙子
    level: medium
    source: Devon folk tale, The Tulip Pixies
    scenes: |
      @ garden old-woman tulip tulip
      An old woman grew tulips beside her cottage. | 一位老奶奶在小屋旁种着郁金香。
      One night, she heard soft singing outside. | 一天夜里，她听见外面有轻轻的歌声。
      @ night-forest old-woman candle tulip fairy
      She took her lamp and looked into the flowers. | 她提着灯，往花里一看。
      In each one, a fairy baby lay asleep! | 每朵花里都睡着一个小仙子宝宝！
      Their mothers were rocking them in the wind. | 仙子妈妈们正借着风摇他们入睡。
      After that, she never let anyone pick a tulip. | 从那以后，她再也不让人摘郁金香了。
      To thank her, the fairies made them smell like roses. | 为了感谢她，仙子们让郁金香像玫瑰一样香。
      @ garden man anger wilted-flower
      When she died, a man bought the cottage. | 老奶奶去世后，一个男人买下了小屋。
      He dug up the tulips and planted vegetables. | 他挖掉郁金香，种上了蔬菜。
      But nothing would ever grow for him. | 可他种什么都不长。
      @ meadow fairy music tulip flower
      On the old woman's grave, though, the grass stayed green. | 老奶奶的墓上却总是绿草如茵。
      Flowers came every spring, and nobody had planted them. | 每年春天都有花儿开放，可谁也没去种过。
  - id: giant-and-cobbler
    title: The Giant and the Cobbler
    translation: 巨人和鞋匠
    level: medium
    source: Shropshire legend, The Wrekin Giant
    scenes: |
      @ mountain giant anger rock
      A giant was angry with the people of a town. | 一个巨人生了一座小城的气。
      He dug up a huge pile of earth. | 他挖起了好大一堆土。
      "I'll block their river and flood them!" he said. | 他说：“我要堵住他们的河，把他们淹了！”
      @ road giant craftsman sack
      On the way, he got lost and met a cobbler. | 半路上他迷了路，遇见一个鞋匠。
      The man was carrying a sack of old shoes to mend. | 鞋匠背着一袋要修的旧鞋。
      "How far is the town?" asked the giant, explaining his plan. | 巨人说了自己的打算，问：“那座城还有多远？”
      @ road giant surprise shoe craftsman
      It was just over the hill, but the cobbler thought fast. | 其实翻过山就到了，鞋匠却灵机一动。
      "Oh, very far," he said, and emptied his sack. | “哎呀，远着呢。”他说着把口袋一倒。
      "I've worn out all these shoes since I left it." | “我从那儿出来，已经走破这么多鞋了。”
      @ meadow giant mountain craftsman
      "Then I give up," groaned the giant. | 巨人叹道：“那就算了吧。”
      He dropped the earth and went home. | 他扔下那堆土，回家去了。
      It became a big hill, and you can still climb it. | 那堆土成了一座大山，你现在还能去爬呢。
