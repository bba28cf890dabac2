id: grimm-wise-and-foolish
title: Grimm's Merry Tales
translation: 格林童话·趣味篇
collection: grimm
cover: {color: yellow, sprites: [craftsman, giant]}
stories:
  - id: brave-little-tailor
    title: The Brave Little Tailor
    translation: 勇敢的小裁缝
    level: long
    source: KHM 20
    scenes: |
      @ workshop tailor bread fly fly
      A little tailor hit the flies on his bread and got seven at once. | 小裁缝朝面包上的苍蝇一拍，一下打死了七只。
      He was so proud that he sewed some words on his belt. | 他得意极了，在腰带上绣了几个字。
      They said, "Seven at one blow!" | 上面写着：“一下打死七个！”
      Then he put some cheese and a bird in his pocket and set off. | 然后他把一块奶酪和一只小鸟装进口袋，出门去了。
      @ mountain tailor cheese giant rock
      A giant read{red} the belt and thought that it meant seven men. | 一个巨人看了腰带，以为他打死的是七个人。
      "Can you do this?" he asked, squeezing water from a stone. | “你行吗？”他说着，把石头捏出了水。
      The tailor squeezed his cheese until it dripped. | 小裁缝把奶酪捏得直滴水。
      @ mountain tailor bird giant surprise
      The giant threw a rock high into the sky. | 巨人把一块石头高高地扔上了天。
      "Yours came down again," said the tailor, and he threw his bird. | “你的还会掉下来。”小裁缝说着，把小鸟扔了出去。
      It never came down at all. | 它再也没有落下来。
      @ palace-hall tailor king
      The king heard about this great hero. | 国王听说了这位大英雄。
      "Get rid of the two giants in my forest," he said, "and have half my kingdom." | 他说：“除掉森林里的两个巨人，我就分你半个王国。”
      @ forest tailor giant anger giant
      The tailor found them asleep, climbed a tree and dropped stones on them. | 小裁缝见他们在睡觉，就爬上树，往他们身上扔石子。
      "Why did you hit me?" "I didn't! You hit me!" | “你干吗打我？”“我没打！是你打我！”
      They fought until they both fell flat. | 两个巨人打得双双倒在地上。
      @ forest tailor tree unicorn
      Next the king asked for a wild unicorn. | 国王又要他去捉一头独角兽。
      The tailor stood in front of a tree and jumped away at the last moment. | 小裁缝站在树前，等它冲到跟前才往旁边一跳。
      Its horn stuck fast in the wood. | 它的角牢牢地扎进了树干。
      @ palace tailor crown princess king
      The king had to keep his promise. | 国王只好兑现诺言。
      And so the tailor became a king, all because of seven flies. | 就因为七只苍蝇，小裁缝当上了国王。
  - id: hans-in-luck
    title: Hans in Luck
    translation: 幸运的汉斯
    level: long
    source: KHM 83
    scenes: |
      @ road young-man gold
      Hans had worked for seven years, and now he was going home to his mother. | 汉斯干了七年活，现在要回家看妈妈了。
      His pay was a piece of gold as big as his head. | 他的工钱是一块跟他脑袋一样大的金子。
      It was very heavy. | 金子可真沉。
      @ road young-man gold horse merchant
      "How nice to ride!" he said to a man on a horse. | 他对一个骑马的人说：“骑马多舒服呀！”
      "Let's change," said the man quickly. | 那人连忙说：“咱们换吧。”
      "How lucky I am!" thought Hans, until the horse threw him off. | 汉斯想：“我真走运！”可没多久，马就把他摔了下来。
      @ meadow young-man cow farmer
      So he changed the horse for a quiet cow. | 于是他用马换了一头温顺的母牛。
      "Now I can have milk every day!" he said. | 他说：“这下天天都有牛奶喝了！”
      But the cow gave no milk, only a kick. | 可母牛没给他牛奶，只给了他一脚。
      @ village young-man pig goose boy
      He changed the cow for a fat pig. | 他用母牛换了一头肥猪。
      Then a boy told him, "I think that pig was stolen." | 一个男孩告诉他：“这头猪怕是偷来的。”
      Hans was very glad to change it for the boy's goose. | 汉斯赶紧用猪换了男孩的鹅，心里高兴极了。
      @ market young-man goose craftsman stones
      In the last village, a man was making knives sharp on a stone. | 在最后一个村子里，有个人正在石头上磨刀。
      "With a stone like this, you'll always have money," he said. | 他说：“有了这样的磨刀石，你就永远不缺钱。”
      So Hans gave him the goose and took two heavy stones. | 汉斯就把鹅给了他，换来两块沉甸甸的石头。
      @ field young-man well stones
      Hot and tired, he stopped to drink at a well. | 他又热又累，停在井边喝水。
      He bumped the stones, and they both fell in. | 他不小心一碰，两块石头都掉进了井里。
      "Hooray!" cried Hans. "Now I have nothing to carry!" | 汉斯欢呼起来：“太好了！这下什么也不用背了！”
      @ village young-man heart old-woman house
      He ran the rest of the way with a light heart. | 他一身轻松，一路跑回了家。
      "Mother," he called, "I am the luckiest man in the world!" | 他喊道：“妈妈，我是天下最幸运的人！”
  - id: tom-thumb
    title: Tom Thumb
    translation: 大拇指汤姆
    level: long
    source: KHM 37
    scenes: |
      @ cottage tom-thumb farmer woman
      A farmer and his wife had a son no bigger than a thumb. | 农夫和妻子有个儿子，只有大拇指那么大。
      Tom never grew, but he was very clever. | 汤姆一直长不高，却非常聪明。
      @ road tom-thumb horse cart merchant
      He could even drive the cart by sitting in the horse's ear. | 他还能坐在马耳朵里赶车。
      Two strangers saw this and wanted to buy him for their show. | 两个外乡人看见了，想把他买去表演。
      "Take the money, Father," whispered Tom. "I'll soon be back." | 汤姆小声说：“爸爸，把钱收下吧，我很快就回来。”
      That evening, he slipped down a mouse hole and escaped. | 当天傍晚，他就钻进老鼠洞逃走了。
      @ night-village tom-thumb thief thief
      In the dark, he met two thieves. | 黑夜里，他碰见两个小偷。
      "Creep through that window and pass us the money," they said. | 他们说：“从窗户钻进去，把钱递给我们。”
      Tom got in and shouted, "Do you want all of it?" | 汤姆钻进去，扯着嗓子喊：“全都要吗？”
      The maid woke up, and the thieves ran away. | 女仆被吵醒了，小偷撒腿就跑。
      @ farm tom-thumb zzz haystack cow
      Tom went to sleep in the hay, and a cow had the hay for breakfast. | 汤姆睡在干草里，母牛却把干草当早饭吃了。
      "No more hay, please!" he called from inside. | 他在牛肚子里喊：“别再送干草进来啦！”
      He had only just got out when a hungry wolf swallowed him. | 他刚刚脱身，又被一只饿狼吞了下去。
      @ night-forest wolf question
      "Dear wolf," said Tom, "I know a kitchen full of sausages." | 汤姆说：“亲爱的狼，我知道有间厨房里全是香肠。”
      He told the wolf the way to his own house. | 他指给狼的，正是回自己家的路。
      @ night-cottage wolf meat farmer surprise
      The wolf squeezed in and ate until he was too fat to leave. | 狼挤进去，吃得肚子滚圆，出不去了。
      "Father, I'm here, inside the wolf!" shouted Tom. | 汤姆大喊：“爸爸，我在这儿，在狼肚子里！”
      @ cottage tom-thumb heart farmer woman
      His father soon got him out. | 爸爸很快就把他救了出来。
      "We will never sell you again," said his parents, "not for all the world." | 爸爸妈妈说：“就是把全世界给我们，也不卖你了。”
  - id: clever-elsie
    title: Clever Elsie
    translation: 聪明的爱尔莎
    level: medium
    source: KHM 34
    scenes: |
      @ cottage maid young-man man woman
      Hans came to dinner, hoping to marry Clever Elsie. | 汉斯来吃晚饭，想娶聪明的爱尔莎。
      Her mother sent her to the cellar for drinks. | 妈妈让她去地窖取饮料。
      @ night-cottage maid tears barrel pickaxe
      There she saw an old pickaxe stuck above her head. | 她看见头顶上卡着一把旧十字镐。
      "If I marry Hans, we may have a child," she thought. | 她想：“要是嫁给汉斯，我们也许会有个孩子。”
      "He may come down here, and that may fall on him!" | “孩子也许会下来，那把镐也许会砸到他！”
      She sat down and cried. | 她坐下就哭了起来。
      @ night-cottage maid woman tears man
      Her mother came to find her and heard the story. | 妈妈下来找她，听她说了缘故。
      "How clever you are!" she said, and she cried, too. | “你可真聪明！”妈妈说完也哭了。
      Soon her father was crying beside them. | 不一会儿，爸爸也坐在旁边哭起来。
      @ night-cottage young-man question maid pickaxe
      At last, thirsty Hans came down. | 最后，口渴的汉斯也下来了。
      "You think so far ahead!" he said. "I must marry you." | 他说：“你想得可真远！我一定要娶你。”
      But nobody thought of taking the pickaxe down. | 可是，谁也没想到把那把镐取下来。
  - id: clever-gretel
    title: Clever Gretel
    translation: 聪明的格蕾特
    level: medium
    source: KHM 77
    scenes: |
      @ cottage maid drumstick merchant
      "Cook two chickens, Gretel," said the master. "A guest is coming." | 主人说：“格蕾特，烤两只鸡，有客人要来。”
      The chickens were ready, but the guest was late. | 鸡烤好了，客人却迟迟不到。
      @ cottage maid heart drumstick plate
      "This wing is burning," said Gretel. "I'd better eat it." | 格蕾特说：“这只翅膀快焦了，还是吃掉吧。”
      Then the other wing looked lonely. | 这下，另一只翅膀显得怪孤单的。
      Before long, both chickens were gone. | 没多久，两只鸡都没了。
      @ village maid man surprise door
      Her master was sharpening his knife when the guest knocked. | 主人正在磨刀，客人来敲门了。
      "Run!" Gretel whispered. "He wants to cut off your ears!" | 格蕾特小声说：“快跑！他要割你的两只耳朵！”
      The guest heard the knife and ran. | 客人听见磨刀声，拔腿就跑。
      @ cottage maid merchant anger knife
      "Master," she cried, "your guest has taken both chickens!" | 她又大叫：“主人，客人把两只鸡都拿走了！”
      @ road merchant knife man surprise
      The master ran after him, still holding the knife. | 主人追了出去，手里还拿着刀。
      "Just one!" he shouted. "Let me have just one!" | 他喊：“一只就行！给我留一只就行！”
      The guest held both ears and ran even faster. | 客人捂住两只耳朵，跑得更快了。
  - id: farmers-clever-daughter
    title: The Farmer's Clever Daughter
    translation: 聪明的农家女
    level: long
    source: KHM 94
    scenes: |
      @ field maid farmer mortar
      A farmer dug up a golden bowl for grinding, but not the stick to match. | 一个农夫挖出一个金臼，却没有找到配套的金杵。
      "Don't take it to the king," said his daughter. "He will want the stick, too." | 女儿说：“别献给国王，他会连金杵一起要的。”
      The farmer did not listen, and the king locked him up. | 农夫不听，果然被国王关了起来。
      @ palace-hall farmer tears king
      "If only I had listened to my daughter!" he cried all day. | 他整天哭喊：“我要是听女儿的话就好了！”
      "Is she so clever?" said the king. "Then here is a riddle." | 国王说：“她有这么聪明？那我出个难题。”
      "She must come to me neither riding nor walking, neither on the road nor off it." | “让她来见我，不骑马也不走路，不在路上也不在路外。”
      @ road maid net donkey king
      The girl wrapped herself in a net and tied it behind a donkey. | 姑娘用渔网裹住自己，把网拴在驴的身后。
      It pulled her along with just one toe on the road. | 驴拖着她走，只有一个脚趾挨着路面。
      The king laughed, freed her father and married her. | 国王大笑，放了她的父亲，还娶了她。
      @ market king ox horse farmer
      One day, a man's baby horse lay down beside another man's oxen. | 一天，有个人的小马驹躺到了别人的公牛旁边。
      The king said that it must be the oxen's child. | 国王竟判它是公牛生的。
      So the queen told the owner to go fishing in the street. | 王后就教马主人到大街上去撒网捕鱼。
      "If oxen can have horses," he said, "then streets can have fish." | 那人说：“公牛能生马驹，大街上就能有鱼。”
      @ palace-hall queen king anger
      The king knew whose idea that was, and he was angry. | 国王知道这是谁的主意，非常生气。
      "Go home!" he said. "Take only the thing that you love best." | 他说：“回你家去！只许带走你最心爱的一样东西。”
      She gave him a goodbye drink, and he fell fast asleep. | 王后敬了他一杯告别酒，他就沉沉睡去了。
      @ cottage queen king surprise bed
      He woke up in the farmer's little house. | 醒来时，他躺在农夫的小屋里。
      "I took what I love best," she said. | 王后说：“我带走的就是我最心爱的。”
      @ palace queen heart king
      With tears in his eyes, he took her back to the palace. | 国王含着眼泪，把她接回了王宫。
  - id: doctor-know-all
    title: Doctor Know-All
    translation: 万事通博士
    level: medium
    source: KHM 98
    scenes: |
      @ village farmer book woman
      A poor farmer named Crab wanted to be a doctor. | 有个叫“螃蟹”的穷农夫想当博士。
      He bought a picture book, a fine coat and a sign. | 他买了一本图画书、一件体面的外套和一块招牌。
      The sign said, "I am Doctor Know-All." | 招牌上写着：“我是万事通博士。”
      @ palace-hall farmer merchant feast
      A rich man asked him to find some stolen money. | 一个富翁请他去找被偷的钱。
      But first, they sat down to dinner. | 不过，他们先坐下来吃饭。
      @ palace-hall farmer woman cook surprise
      A servant brought a dish. | 一个仆人端来一道菜。
      "That's the first," Crab told his wife, counting the dishes. | 农夫数着菜，对妻子说：“这是第一个。”
      But the servant was a thief, and he shook with fear. | 可这个仆人正是小偷，吓得直发抖。
      "That's the second," said Crab, and another thief turned white. | 农夫说：“这是第二个。”另一个小偷脸都白了。
      @ palace-hall farmer merchant plate crab
      "Guess what is under this lid," said the rich man. | 富翁说：“猜猜这盖子下面是什么。”
      "Oh, poor Crab!" the farmer said to himself. | 农夫自言自语：“唉，可怜的螃蟹啊！”
      And it was a crab! | 里面还真是螃蟹！
      @ palace farmer gold merchant cook
      The frightened servants secretly showed him the money. | 仆人们吓坏了，悄悄把藏钱的地方告诉了他。
      So Doctor Know-All became rich and famous. | 万事通博士从此又有钱又有名。
  - id: wise-shepherd-boy
    title: The Shepherd Boy's Three Answers
    translation: 牧童
    level: medium
    source: KHM 152
    scenes: |
      @ palace-hall boy sheep king
      A shepherd boy was famous for his wise answers. | 有个牧童因为答话聪明而远近闻名。
      The king sent for him and asked three questions. | 国王把他叫来，问了三个问题。
      @ beach boy king wave
      "How many drops of water are in the sea?" | “大海里有多少滴水？”
      "Stop all the rivers first," said the boy. "Then I'll count." | 牧童说：“请先堵住所有的河，我再来数。”
      @ night-sky boy star star king
      "How many stars are in the sky?" | “天上有多少颗星星？”
      The boy covered a big paper with tiny dots. | 牧童在一张大纸上点满了小点。
      "As many as these. Please count them." | “就这么多，请您数吧。”
      Nobody could. | 谁也数不清。
      @ mountain bird mountain gem
      "And how long is for ever?" | “那么，永远有多久？”
      "There is a mountain made of diamond," said the boy. | 牧童说：“有一座钻石山。”
      "Every hundred years, a bird rubs its beak there." | “每隔一百年，有只小鸟飞来磨一磨嘴。”
      "When the mountain is worn away, one second has passed." | “等整座山磨平了，永远才过去一秒。”
      @ palace boy king heart
      "Well answered!" said the king. "You shall be my own son." | 国王说：“答得好！你就做我的儿子吧。”
  - id: grandfathers-bowl
    title: Grandfather's Bowl
    translation: 祖父和孙子
    level: medium
    source: KHM 78
    scenes: |
      @ cottage old-man man woman little-boy
      Grandfather was very old, and his hands shook. | 爷爷很老了，两只手总是发抖。
      He often spilled his soup on the table. | 他常常把汤洒在桌上。
      So his son made him eat in the corner. | 儿子就让他到角落里去吃饭。
      @ cottage old-man tears bowl woman
      One day, he dropped his bowl, and it broke. | 一天，他没拿稳，把碗摔碎了。
      His son's wife bought him a cheap wooden one. | 儿媳给他买了一个便宜的木碗。
      He said nothing, but his eyes were wet. | 他什么也没说，眼睛却湿了。
      @ cottage little-boy sticks man woman
      That evening, the little grandson was playing with some wood. | 那天晚上，小孙子在摆弄几块木头。
      "What are you making?" asked his father. | 爸爸问：“你在做什么呀？”
      "A wooden bowl," said the boy. | 孩子说：“做木碗。”
      "It's for you and Mum, when you are old." | “等你和妈妈老了，给你们用。”
      @ cottage little-boy old-man table man
      His parents looked at each other and began to cry. | 爸爸妈妈互相看了看，哭了起来。
      They led Grandfather back to the table. | 他们把爷爷扶回了饭桌旁。
      After that, nobody minded a little spilled soup. | 从那以后，洒一点儿汤，谁也不在意了。
  - id: missing-nail
    title: The Missing Nail
    translation: 钉子
    level: short
    source: KHM 184
    scenes: |
      @ market merchant horse boy
      A merchant is hurrying home with his money. | 一个商人带着钱急着赶回家。
      "Your horse's shoe needs a nail, sir." | “先生，您的马掌缺了一颗钉子。”
      "No time!" says the merchant. | 商人说：“没时间！”
      @ village merchant horse man
      At the next town, the shoe is gone. | 到了下一个镇子，马掌掉了。
      "No time!" he says again. | 他还是说：“没时间！”
      @ road merchant surprise horse tears
      Soon the horse hurts its foot. | 不久，马的脚受伤了。
      It cannot take another step. | 它一步也走不了了。
      @ night-village merchant tears sack
      The merchant walks, carrying his heavy bags. | 商人只好背着沉重的口袋走路。
      He gets home very late at night. | 他半夜才到家。
      "All for one little nail!" he says. | 他说：“都怪那颗小钉子！”
  - id: turnip-for-king
    title: A Turnip for the King
    translation: 大萝卜
    level: medium
    source: KHM 146
    scenes: |
      @ field farmer turnip merchant
      There were two brothers, one rich and one poor. | 有两兄弟，一个富，一个穷。
      The poor one planted turnips, and one would not stop growing. | 穷的那个种萝卜，有一个长个不停。
      It filled a whole cart. | 它装满了整整一辆车。
      @ road farmer ox cart turnip
      "It's too big to eat," he thought. "I'll give it away." | 他想：“这么大吃不完，不如送人吧。”
      Two oxen pulled it to the palace. | 两头牛把它拉到了王宫。
      @ palace farmer turnip king heart
      "I have never seen such a wonder!" said the king. | 国王说：“我从没见过这样的奇物！”
      He gave the man gold, fields and sheep. | 他赏给那人金子、田地和羊群。
      @ palace merchant white-horse gold king
      "All that for a turnip!" thought the rich brother. | 富的那个想：“一个萝卜就换来这么多！”
      So he brought the king his best horses and jewels. | 他便把自己最好的马和珠宝献给国王。
      "Thank you," said the king. "You must have my greatest treasure." | 国王说：“谢谢，我要把最珍贵的宝贝送给你。”
      @ road merchant tears turnip
      And the rich brother had to take the turnip home. | 于是，他只好把那个大萝卜拉回了家。
  - id: four-skilful-brothers
    title: The Four Skilful Brothers
    translation: 本领高强的四兄弟
    level: long
    source: KHM 129
    scenes: |
      @ road thief young-man hunter tailor
      Four brothers parted at a crossroads and went off to learn their trades. | 四兄弟在十字路口分手，各自去学本领。
      The first learned to take anything without being noticed. | 老大学会了神不知鬼不觉地取走任何东西。
      The second got a telescope that could see everywhere. | 老二得到一架哪儿都看得见的望远镜。
      The third became a hunter who never missed, and the fourth became a tailor. | 老三成了百发百中的猎人，老四成了裁缝。
      @ palace king tears young-man telescope
      Soon after they came home, a dragon carried off the king's daughter. | 他们回家后不久，一条恶龙抓走了国王的女儿。
      The second brother looked through his telescope. | 老二举起望远镜一看。
      "She is on a rock in the sea," he said, "and the dragon is with her." | 他说：“她在海里的一块礁石上，龙就守在旁边。”
      @ sea thief princess winged-dragon zzz
      They sailed there and found the dragon asleep with its head on her knees. | 他们乘船赶到，只见龙枕着公主的膝盖在睡觉。
      "I can't shoot," said the hunter. "I might hurt her." | 猎人说：“我不能开枪，会伤着她的。”
      So the first brother took her away so softly that the dragon snored on. | 老大便轻手轻脚地把她带走了，龙还在打呼噜。
      @ stormy-sea hunter ship winged-dragon
      But it woke up and came flying after the ship. | 可龙醒了过来，飞着来追他们的船。
      The hunter brought it down with one shot. | 猎人一枪就把它打了下来。
      It fell right on the ship and broke it to pieces! | 龙正好砸在船上，把船砸得粉碎！
      @ sea tailor needle ship princess
      The tailor took out his wonderful needle. | 裁缝拿出了他那根神奇的针。
      With a few big stitches, he sewed the ship together again. | 他几大针就把船重新缝好了。
      @ palace-hall thief hunter tailor king
      At the palace, the brothers began to argue about who should marry her. | 回到王宫，四兄弟为了谁该娶公主争了起来。
      "I found her!" "I took her!" "I shot the dragon!" "I mended the ship!" | “是我找到的！”“是我带走的！”“是我打的龙！”“是我补的船！”
      "She needed all four of you," said the king, "so each shall have land instead." | 国王说：“少了谁都救不了她，那就每人分一块土地吧。”
      @ village thief young-man hunter tailor
      "That is better than fighting," they agreed, and they went home to their father. | 他们都说：“这比吵架强。”便一起回到了父亲身边。
  - id: who-gets-the-house
    title: Who Gets the House?
    translation: 三兄弟
    level: medium
    source: KHM 124
    scenes: |
      @ village old-man house young-man soldier
      A father had three sons and only one house. | 一位父亲有三个儿子，却只有一座房子。
      "Go and learn a trade," he said. "The best one wins." | 他说：“去学门手艺吧，谁学得最好，房子就归谁。”
      @ meadow young-man hare old-man
      When they came back, a hare ran past. | 他们学成回来时，正好跑过一只野兔。
      The barber shaved its whiskers while it ran! | 当理发师的儿子追着它，把它的胡子刮得干干净净！
      @ road man horse carriage
      Then a coach came racing by. | 接着，一辆马车飞驰而过。
      The blacksmith changed all four horseshoes without stopping it. | 当铁匠的儿子没让车停，就换好了四个马掌。
      @ village soldier sword rain old-man
      Then it began to rain. | 这时下起雨来。
      The third son swung his sword above his head. | 三儿子在头顶上舞起了剑。
      He was so fast that not one drop touched him. | 他舞得飞快，身上一滴雨也没淋到。
      "The house is yours!" cried the father. | 父亲叫道：“房子归你了！”
      @ village young-man man soldier house
      But the brothers loved each other too much to part. | 可三兄弟感情太好，舍不得分开。
      So all three lived in it, all their lives. | 于是他们在这座房子里一起住了一辈子。
  - id: three-lucky-sons
    title: The Three Lucky Sons
    translation: 三个幸运儿
    level: medium
    source: KHM 70
    scenes: |
      @ farm old-man rooster cat
      A poor man left his sons three things. | 一个穷人给儿子们留下三样东西。
      They were a rooster, a sickle and a cat. | 那是一只公鸡、一把镰刀和一只猫。
      "Take them where nobody has seen one," he said. | 他说：“把它们带到没人见过的地方去。”
      @ beach young-man rooster music gold
      The first son found an island with no roosters. | 老大找到一座没有公鸡的岛。
      "A bird that tells the time!" the people cried. | 岛上的人惊叫：“会报时的鸟！”
      They paid him a donkey's load of gold. | 他们给的金子，得用一头驴来驮。
      @ field man wheat soldier
      The second found people who shot their wheat down with cannons. | 老二找到的地方，人们竟用大炮轰麦子来收割。
      He cut it quietly, and he got a horse's load. | 他安安静静地把麦子割好，换来的金子得用一匹马来驮。
      @ palace-hall boy cat mouse king
      The third found a palace full of mice. | 老三找到一座满是老鼠的王宫。
      His cat earned the most gold of all. | 他的猫换来的金子最多。
      @ palace cat king surprise soldier
      But after he left, the thirsty cat said, "Miaow!" | 可他走后，口渴的猫叫了一声：“喵！”
      The king and all his men ran out in fear. | 国王和大臣们吓得全跑了出去。
  - id: three-spinners
    title: The Three Spinners
    translation: 三个纺纱女
    level: long
    source: KHM 14
    scenes: |
      @ village maid woman queen
      There was once a girl who hated spinning. | 从前有个姑娘，最讨厌纺线。
      One day her mother was scolding her when the queen drove past. | 一天，妈妈正在骂她，王后的马车恰好经过。
      The mother was too ashamed to tell the truth. | 妈妈不好意思说实话。
      "I can't stop her spinning," she said. "She wants to do it all day!" | 她说：“我拦不住她纺线，她整天都想纺！”
      @ palace-hall maid tears haystack queen
      The pleased queen took the girl to three rooms full of flax. | 王后很高兴，把姑娘带到三间堆满亚麻的屋子里。
      "Spin all this, and you shall marry my son," she said. | 她说：“把这些纺完，你就可以嫁给我的儿子。”
      For three days, the girl just sat and cried. | 姑娘坐在那儿哭了三天。
      @ palace maid old-woman russian-old-woman fairy-godmother
      Then three strange women stopped under her window. | 这时，三个古怪的女人停在她的窗下。
      One had a wide foot, one had a long lip, and one had a huge thumb. | 一个脚板特别宽，一个嘴唇特别长，一个拇指特别大。
      "We'll spin it for you," they said, "if you ask us to your wedding." | 她们说：“我们替你纺，不过你得请我们参加婚礼。”
      "Call us your aunts, and don't be ashamed of us." | “要叫我们姨妈，不许嫌我们丢人。”
      @ palace-hall old-woman spinning-wheel thread maid
      She gladly promised, and the three rooms were soon full of fine thread. | 她高兴地答应了，三间屋子很快就堆满了细细的线。
      @ palace-hall maid prince old-woman fairy-godmother
      On her wedding day, she kept her word. | 婚礼那天，她没有食言。
      "Welcome, dear aunts!" she said. "Come and sit by me." | 她说：“欢迎，亲爱的姨妈们！来坐在我身边吧。”
      "How did your foot get so wide?" the prince asked the first. | 王子问第一位：“您的脚怎么这么宽？”
      "From turning the wheel," she said. | 她说：“踩纺车踩的。”
      "From wetting the thread," said the second, and "From twisting it," said the third. | 第二位说：“舔线舔的。”第三位说：“捻线捻的。”
      @ palace-hall maid heart prince surprise
      The prince looked at his bride in alarm. | 王子吃惊地看看他的新娘。
      "You must never touch a spinning wheel again!" he said. | 他说：“你再也不许碰纺车了！”
      And she never did. | 她果然再也没碰过。
  - id: lazy-harry
    title: Lazy Harry
    translation: 懒惰的哈里
    level: medium
    source: KHM 164
    scenes: |
      @ meadow man zzz goat
      Harry had one goat, and that was too much work. | 哈里只有一只山羊，可他还是嫌累。
      So he married Trina, hoping that she would look after it. | 他娶了特丽娜，指望她来放羊。
      But Trina was just as lazy. | 谁知特丽娜跟他一样懒。
      @ garden man woman bee honey
      "Let's change our goats for bees," she said. "Bees feed themselves." | 她说：“把羊换成蜜蜂吧，蜜蜂不用人喂。”
      By autumn, they had a big jug of honey. | 到了秋天，他们有了一大罐蜂蜜。
      @ cottage man bed woman honey
      They kept it on a shelf above their bed. | 他们把它放在床头的架子上。
      "Let's sell it and buy a goose," said Harry. | 哈里说：“卖了它买只鹅吧。”
      "And who will watch the goose?" asked Trina. | 特丽娜问：“那谁来放鹅？”
      "Our son, when we have one." | “等有了儿子，让他放。”
      "If he's lazy, I'll chase him like this!" she cried. | 她叫道：“他要是偷懒，我就这样赶他！”
      @ cottage man surprise woman honey
      She waved her stick, and down came the jug. | 她把棍子一挥，罐子掉了下来。
      "Good," said Harry. "Now there's no goose to watch." | 哈里说：“也好，这下不用放鹅了。”
      @ cottage man zzz woman zzz
      They licked up some honey and went back to sleep. | 他们舔了点儿蜂蜜，又接着睡了。
  - id: frederick-and-catherine
    title: Frederick and Catherine
    translation: 弗里德和卡特丽丝
    level: long
    source: KHM 59
    scenes: |
      @ cottage woman man meat
      "Have my lunch ready, Catherine," said Frederick, and he went to the field. | “卡特丽丝，把午饭做好。”弗里德说完就下地去了。
      She put a sausage in the pan and went down to fill the jug. | 她把香肠放进锅里，下地窖去接饮料。
      @ field woman dog meat
      Then she remembered the dog, and ran up just as he stole the sausage. | 她忽然想起了狗，跑上来时，狗正叼着香肠往外跑。
      She chased him across three fields. | 她追过了三块田。
      All that time, the drink was running out over the cellar floor. | 这工夫，饮料流了一地窖。
      So she dried the floor with their best flour. | 她就用家里最好的面粉把地吸干。
      @ cottage man anger woman gold
      "You shouldn't have done that!" said Frederick. | 弗里德说：“你不该这么干！”
      "Well, you never told me," said Catherine. | 卡特丽丝说：“可你没告诉过我呀。”
      He hid their gold and told her that it was only yellow buttons. | 他把金币藏起来，告诉她那只是些黄纽扣。
      Next day, she gave the buttons to two strangers for some pots. | 第二天，她就用这些纽扣跟两个外乡人换了几个罐子。
      @ mountain woman cheese cheese
      They set off to catch the thieves, with some cheeses for the road. | 夫妻俩带上几块奶酪，出门去追骗子。
      One cheese rolled down a hill, so she sent the others to fetch it. | 一块奶酪滚下了山，她就把别的也滚下去，让它们去找。
      @ road man question woman door
      "Did you make the door safe?" asked Frederick. | 弗里德问：“你把门看好了吗？”
      She ran home and came back with the door on her back. | 她跑回家，把门板背了来。
      "Now nobody can open it," she said. | 她说：“这下谁也开不了门了。”
      @ night-forest woman tree thief thief
      At night they climbed a tree to sleep, door and all. | 夜里，他们带着门板爬到树上睡觉。
      The thieves came and sat right under it. | 那两个骗子正好来到树下坐着。
      "This door is too heavy," whispered Catherine, and she let go. | “这门太沉了。”卡特丽丝小声说着，松开了手。
      @ forest man heart woman gold
      Crash! The thieves ran for their lives and left the gold behind. | 轰隆！骗子丢下金币，没命地逃了。
      And this time, Frederick did not say that she shouldn't have done it. | 这一回，弗里德没说她不该这么干。
  - id: tailor-and-bear
    title: The Tailor and the Bear
    translation: 聪明的小裁缝
    level: long
    source: KHM 114
    scenes: |
      @ palace-hall tailor princess
      A proud princess said that she would marry anyone who solved her riddle. | 一位骄傲的公主说，谁猜中她的谜语，她就嫁给谁。
      "I have two colours of hair on my head. What are they?" | “我头上有两种颜色的头发，是哪两种？”
      "Black and white," said one man. "Brown and red," said another. | 一个人说：“黑的和白的。”另一个说：“棕的和红的。”
      "Silver and gold," said a little tailor, and he was right. | 一个小裁缝说：“银的和金的。”他猜对了。
      @ palace tailor princess anger bear
      But the princess did not want a tailor. | 可公主不想嫁给裁缝。
      "First you must spend a night with my bear," she said. | 她说：“你得先跟我的熊过一夜。”
      @ night-cottage tailor chestnut bear
      The bear came at him, but the tailor calmly began to eat nuts. | 熊朝他扑来，小裁缝却不慌不忙地吃起了坚果。
      "Give me some," said the bear. | 熊说：“给我几颗。”
      The tailor gave him little stones, and the bear could not crack one. | 小裁缝给他的是小石子，熊一颗也咬不开。
      "Such a big mouth, and such weak teeth!" said the tailor. | 小裁缝说：“嘴巴这么大，牙齿却这么没用！”
      @ night-cottage tailor violin bear music
      Then he took out his violin, and the bear could not help dancing. | 接着他拿出小提琴，熊忍不住跳起舞来。
      "Is it hard to play?" asked the bear. "Will you teach me?" | 熊问：“这个难拉吗？你能教我吗？”
      "Of course, but your nails are too long. Put your paws in here." | “当然，不过你的指甲太长了，把爪子放到这里来。”
      @ night-cottage tailor zzz bear anger
      He shut the bear's paws in a wooden clamp. | 他用木夹子夹住了熊的爪子。
      "Wait while I find my scissors," he said, and he went to sleep. | “等我去找剪刀。”他说完，就去睡觉了。
      @ road tailor princess carriage bear
      In the morning he was safe and well, so they drove to the wedding. | 到了早上，他平安无事，两人就坐车去举行婚礼。
      But someone let the bear out, and it ran after the coach. | 可有人把熊放了出来，熊追上了马车。
      The tailor stood on his head and stuck his legs out of the window. | 小裁缝来了个倒立，把两条腿伸出车窗。
      "See this clamp?" he shouted, and the bear turned and ran. | 他大喊：“看见这个夹子了吗？”熊掉头就跑。
  - id: stolen-moon
    title: The Moon in the Oak Tree
    translation: 月亮
    level: medium
    source: KHM 175
    scenes: |
      @ night-village man farmer candle
      Long ago, there was a land with no moon. | 很久以前，有个地方没有月亮。
      People bumped into things all night. | 一到夜里，人们就东碰西撞。
      @ night-village man farmer tree moon
      Four friends went travelling and saw a bright ball in a tree. | 四个朋友出门旅行，看见树上挂着一个亮球。
      "That's our moon," said a farmer. "We oil it every day." | 一个农夫说：“那是我们的月亮，我们天天给它添油。”
      "They can buy another," whispered the friends. | 四个朋友悄悄说：“他们可以再买一个嘛。”
      @ night-forest man cart moon
      They hid it in a cart and took it home. | 他们把月亮藏在车里，运回了家。
      Everyone loved the new lamp. | 人人都喜欢这盏新灯。
      But each friend took a quarter with him when he died. | 可四个人去世时，每人都带走了四分之一。
      So the land grew dark again. | 那个地方又变黑了。
      @ cave ghost music ghost
      Under the ground, the pieces joined and woke the sleepers. | 在地底下，四块月亮合到一起，照醒了长眠的人。
      They got up and had a very noisy party. | 他们爬起来，又唱又闹。
      @ night-sky old-man moon star
      Saint Peter came down from heaven and sent them to bed. | 圣彼得从天上赶来，叫他们都回去躺好。
      Then he hung the moon in the sky, for everyone. | 然后他把月亮挂到天上，让它照着所有的人。
  - id: three-flowers-riddle
    title: The Riddle of the Three Flowers
    translation: 三朵花的谜语
    level: short
    source: KHM 160
    scenes: |
      @ meadow tulip tulip tulip
      Three women are turned into flowers. | 三个女人被变成了花。
      They all look just the same. | 三朵花长得一模一样。
      @ night-cottage woman man
      One can go home at night. | 其中一个夜里可以回家。
      "Pick me tomorrow," she tells her husband. | 她对丈夫说：“明天来把我摘下。”
      "Then I will be free." | “那样我就得救了。”
      @ meadow man question tulip tulip
      In the morning, he picks the right flower. | 早上，他一下就摘对了。
      How does he know? | 他是怎么知道的呢？
      @ meadow man heart woman tulip
      The other two are wet with dew. | 另外两朵花都沾着露水。
      She was at home, so she is dry! | 她夜里在家，所以是干的！
  - id: giant-and-tailor
    title: The Giant and the Boastful Tailor
    translation: 巨人和裁缝
    level: medium
    source: KHM 183
    scenes: |
      @ mountain tailor giant
      A tailor who loved to boast met a giant. | 一个爱吹牛的裁缝遇见了巨人。
      "You can be my servant, little fly," said the giant. | 巨人说：“小苍蝇，你来给我当仆人吧。”
      @ forest tailor pitcher giant surprise
      "Bring me a jug of water." | “给我打一罐水来。”
      "Why not the whole well?" said the tailor. | 裁缝说：“干吗不把整口井搬来？”
      The giant began to worry. | 巨人有点儿担心了。
      "Cut me some wood." | “给我砍点儿柴。”
      "Why not the whole forest, with one blow?" | “干吗不一斧头砍倒整片森林？”
      @ cave tailor zzz giant question
      "This man must be a wizard," thought the giant. | 巨人想：“这人准是个魔法师。”
      He lay awake all night, planning to get rid of him. | 他一夜没睡，盘算着怎么把他打发走。
      @ pond tailor tree giant
      "Can you bend that willow branch?" he asked next day. | 第二天他问：“你能把那根柳枝压弯吗？”
      The tailor sat on it, held his breath, and it bent. | 裁缝坐上去，憋住一口气，柳枝真的弯了。
      But then he had to breathe. | 可他总得喘气呀。
      @ sky tailor surprise bird
      Up went the branch, and up went the tailor! | 柳枝弹了起来，裁缝也飞上了天！
      If he hasn't come down, he is flying still. | 要是还没掉下来，他现在一定还在飞呢。
